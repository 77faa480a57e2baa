import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { goBack } from '@/src/components/ui/go-back';
import { BackHeader } from '@/src/components/ui/header';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Card, SectionLabel } from '@/src/components/ui/section';
import { EmptyState, Loading } from '@/src/components/ui/states';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { Text } from '@/src/components/ui/text';
import type { RestoreReview } from '@/src/domain/family/restore';
import { useFamily } from '@/src/hooks/use-family';
import { useReport } from '@/src/hooks/use-report';
import { useNotebook, useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { useFormats } from '@/src/i18n/formats-context';

/** After a restore or on a new phone: what to do where the notebook and the family's copies differ. */
export function ReviewScreen(): ReactNode {
	const { t } = useTranslation();
	const review = useFamily(({ restoreReview }) => restoreReview);
	const offline = useFamily(({ seat }) => seat.connection === 'offline');
	const paused = useNotebook(({ sharing }) => sharing?.phase === 'restored');
	if (review) return <ReviewForm review={review} />;
	return (
		<Screen header={<BackHeader />}>
			{paused ? (
				<Loading label={t(offline ? 'teen.notices.paused' : 'common.loading')} />
			) : (
				<EmptyState icon={ShieldCheck} tone="income" title={t('teen.review.done')}>
					<Button label={t('common.done')} onPress={goBack} />
				</EmptyState>
			)}
		</Screen>
	);
}

function ReviewForm({ review }: { review: RestoreReview }): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const [bringBackNewer, setBringBackNewer] = useState(true);
	const [shareUnshared, setShareUnshared] = useState(false);

	const finish = useSingleFlight(async () => {
		report(await family.run('finishRestore', { bringBackNewer, shareUnshared }));
	});

	return (
		<Screen
			header={<BackHeader title={t('teen.review.title')} />}
			footer={<Button label={t('teen.review.finish')} onPress={finish} />}
			className="gap-4 px-5"
		>
			<Text tone="soft">{t('teen.review.intro')}</Text>
			<Difference
				review={review}
				kind="newer"
				value={bringBackNewer}
				onChange={setBringBackNewer}
			/>
			<Difference
				review={review}
				kind="unshared"
				value={shareUnshared}
				onChange={setShareUnshared}
			/>
		</Screen>
	);
}

type DifferenceProps = {
	review: RestoreReview;
	kind: keyof RestoreReview;
	value: boolean;
	onChange: (value: boolean) => void;
};

function Difference({ review, kind, value, onChange }: DifferenceProps): ReactNode {
	const { t } = useTranslation();
	const { number } = useFormats();
	const { entries, goals } = review[kind];
	if (entries + goals === 0) return null;
	return (
		<Card className="gap-2">
			<SectionLabel>{t(`teen.review.${kind}.title`)}</SectionLabel>
			{entries > 0 && (
				<Row
					plain
					title={t('teen.review.entries', { count: entries, number: number(entries) })}
					leading={<Disc glyph={NotebookPen} size={40} />}
				/>
			)}
			{goals > 0 && (
				<Row
					plain
					title={t('teen.review.goals', { count: goals })}
					leading={<Disc glyph={Target} tone="saving" size={40} />}
				/>
			)}
			<View className="mt-1 border-t border-line pt-3">
				<SwitchRow
					plain
					title={t(`teen.review.${kind}.action`)}
					detail={t(`teen.review.${kind}.${value ? 'on' : 'off'}`)}
					value={value}
					onChange={onChange}
				/>
			</View>
		</Card>
	);
}
