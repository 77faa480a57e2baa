import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { failureText } from '@/src/components/family/failure-text';
import { TextField } from '@/src/components/fields/text-field';
import { useChecks } from '@/src/components/fields/use-checks';
import { Button } from '@/src/components/ui/button';
import { Disc } from '@/src/components/ui/icon';
import { Screen } from '@/src/components/ui/screen';
import { useCrampedScreen } from '@/src/components/ui/screen-height';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { LIMITS } from '@/src/domain/limits';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { FamilyFailure } from '@/src/sync/failure';

import type { InvitationPreview } from '../sign-in/invitation-gate';
import { RelativeHeader } from './relative-header';

export function RelativeJoin({
	token,
	parents,
	seatOf,
}: InvitationPreview & { token: string }): ReactNode {
	const { t } = useTranslation();
	const cramped = useCrampedScreen();
	const { family } = useRuntime();
	const [name, setName] = useState(seatOf ?? '');
	const [attempt, setAttempt] = useState<{ busy?: boolean; failure?: FamilyFailure }>();
	const [refusals, setRefusals] = useState(0);
	const error = useChecks().text(name, { maxLength: LIMITS.displayNameLength, required: true });
	const failure = attempt?.failure;

	const join = useSingleFlight(async () => {
		setAttempt({ busy: !error });
		if (error) return setRefusals(refusals + 1);
		const result = await family.run('joinAsRelative', token, name.trim());
		if (!result.ok) setAttempt({ failure: result.failure });
	});

	return (
		<Screen
			refusals={refusals}
			header={<RelativeHeader />}
			className="gap-5 px-5 pt-6"
			footer={<Button label={t('relative.join')} busy={attempt?.busy} onPress={join} />}
		>
			{!cramped && <Disc glyph={HandHeart} size={88} />}
			<Text role="heading" variant="title">
				{seatOf === null
					? t('relative.invited', { name: parents[0] })
					: t('relative.welcomeBack', { name: seatOf })}
			</Text>
			<Text variant="heading" weight="regular" tone="soft" className="-mt-2">
				{t('relative.about')}
			</Text>
			{seatOf === null && (
				<TextField
					label={t('settings.yourName')}
					hint={t('relative.nameHint')}
					value={name}
					onChange={setName}
					error={attempt && error}
					autoComplete="nickname"
					autoCapitalize="words"
					enterKeyHint="go"
					onSubmitEditing={() => join()}
				/>
			)}
			{failure && (
				<Notice
					tone="danger"
					text={
						failure === 'expired'
							? t('relative.expired.title')
							: failureText(t, failure)
					}
				/>
			)}
		</Screen>
	);
}
