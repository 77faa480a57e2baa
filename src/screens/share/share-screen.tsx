import { useLocalSearchParams } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useChartWidth } from '@/src/components/charts/chart-section';
import { Button } from '@/src/components/ui/button';
import { ChipStrip, RadioChip } from '@/src/components/ui/chip';
import { goBack } from '@/src/components/ui/go-back';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState, Notice } from '@/src/components/ui/states';
import { SwitchRow } from '@/src/components/ui/switch-row';
import {
	pictureSubjects,
	type PictureRequest,
	type Subject,
} from '@/src/domain/charts/picture-subjects';
import { useNotebook, useServices, useToday } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { Services } from '@/src/services/services';

import { PICTURE } from './picture-parts';
import { PicturePreview } from './picture-preview';

const PNG_WIDTH = 1080;
const CHARTS = ['spending', 'flow', 'savings'] as const;
/** Of the screen's height, so that the switch under it shows on a small phone too. */
const TALLEST_PREVIEW = 0.53;

async function sharePicture(services: Services, view: View, kind: Subject['kind']): Promise<void> {
	const content = await services.snapshots.take(view, PNG_WIDTH);
	await services.shareSheet.shareFile({
		name: `kelumo-${kind}.png`,
		mimeType: 'image/png',
		content,
	});
}

export function ShareScreen(): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const subjects = pictureSubjects(
		useNotebook(),
		useLocalSearchParams<PictureRequest>(),
		useToday()
	);
	const picture = useRef<View>(null);
	const [chosen, setChosen] = useState<Subject['kind']>();
	const [showAmounts, setShowAmounts] = useState(false);
	const [status, setStatus] = useState<'ready' | 'busy' | 'failed'>('ready');
	const tallest = useWindowDimensions().height * TALLEST_PREVIEW;
	const width = Math.min(useChartWidth(), (tallest * PICTURE.width) / PICTURE.height);
	const subject = subjects.find(({ kind }) => kind === chosen) ?? subjects[0];
	// The picture must not change between the press and its capture.
	const busy = status === 'busy';

	const share = useSingleFlight(async () => {
		if (!subject || !picture.current) return;
		setStatus('busy');
		await sharePicture(services, picture.current, subject.kind).then(
			() => {
				setShowAmounts(false);
				setStatus('ready');
			},
			() => setStatus('failed')
		);
	});
	const choose = (kind: Subject['kind']): void => {
		if (busy) return;
		setChosen(kind);
		setShowAmounts(false);
	};

	const header = <BackHeader title={t('charts.share.title')} />;
	if (!subject) {
		return (
			<Screen header={header}>
				<EmptyState icon={ChartPie} title={t('charts.empty.title')}>
					<Button label={t('common.close')} onPress={goBack} />
				</EmptyState>
			</Screen>
		);
	}
	return (
		<Screen
			header={header}
			className="gap-3"
			footer={
				<>
					{status === 'failed' && (
						<Notice tone="danger" text={t('charts.share.failed')} />
					)}
					<Button label={t('charts.share.action')} busy={busy} onPress={share} />
				</>
			}
		>
			{subjects.length > 1 && (
				<View role="radiogroup" aria-label={t('common.tabs.charts')}>
					<ChipStrip>
						{CHARTS.filter((chart) => subjects.some(({ kind }) => kind === chart)).map(
							(kind) => (
								<RadioChip
									key={kind}
									active={kind === subject.kind}
									label={t(
										kind === 'flow' ? 'charts.share.inAndOut' : `charts.${kind}`
									)}
									onPress={() => choose(kind)}
								/>
							)
						)}
					</ChipStrip>
				</View>
			)}
			<PicturePreview ref={picture} subject={subject} masked={!showAmounts} width={width} />
			<View className="px-5">
				<SwitchRow
					plain
					title={t('charts.share.showAmounts')}
					detail={t('charts.share.onlyThis')}
					value={showAmounts}
					onChange={(shown) => busy || setShowAmounts(shown)}
				/>
			</View>
		</Screen>
	);
}
