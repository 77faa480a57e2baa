import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { failureText } from '@/src/components/family/failure-text';
import { TextField } from '@/src/components/fields/text-field';
import { useChecks } from '@/src/components/fields/use-checks';
import { Button } from '@/src/components/ui/button';
import { Sheet, type SheetProps } from '@/src/components/ui/sheet';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import { optionalText } from '@/src/domain/text';
import { useRuntime, useServices } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { IssuedLink } from '@/src/protocol/calls';
import type { Invitation } from '@/src/protocol/family-view';
import type { FamilyResult } from '@/src/store/family-store';

/** With `renews`, the link takes the place of that invitation's. */
export type InviteRequest = { role: Invitation['role']; renews?: Id };

type Props = Pick<SheetProps, 'open' | 'onClose'> & InviteRequest;

export function InviteSheet({ open, ...props }: Props): ReactNode {
	const { t } = useTranslation();
	const title = t(props.renews ? 'parent.invite.renew' : `parent.invite.${props.role}.title`);
	return (
		<Sheet open={open} onClose={props.onClose} title={title}>
			<View className="gap-4 px-5">
				<InviteSteps {...props} />
			</View>
		</Sheet>
	);
}

function InviteSteps({ role, renews, onClose }: Omit<Props, 'open'>): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const { shareSheet } = useServices();
	const [label, setLabel] = useState('');
	const [address, setAddress] = useState('');
	const [busy, setBusy] = useState(false);
	const [copied, setCopied] = useState(false);
	const [result, setResult] = useState<FamilyResult<IssuedLink>>();
	const labelError = useChecks().text(label, { maxLength: LIMITS.displayNameLength });
	const email = optionalText(address);

	// If a browser refuses to share, the link is still on the screen to copy.
	const share = (link: string): Promise<void> =>
		shareSheet.shareText(t(`parent.invite.${role}.message`, { link })).then(
			(how) => setCopied(how === 'copied'),
			() => undefined
		);

	const issue = useSingleFlight(async () => {
		if (labelError) return;
		setBusy(true);
		const issued = await (renews
			? family.run('renewInvitation', renews, email)
			: family.run('invite', { role, email, label: optionalText(label) }));
		setBusy(false);
		setResult(issued);
		if (issued.ok && !email) await share(issued.value.link);
	});

	if (result?.ok) {
		const { link, mailed } = result.value;
		return (
			<>
				{email !== undefined && (
					<Notice
						tone={mailed ? 'income' : 'danger'}
						icon={mailed ? MailCheck : undefined}
						text={
							mailed
								? t('parent.invite.mailed', { email })
								: t('parent.invite.notMailed')
						}
					/>
				)}
				<Text tone="soft">{t('parent.invite.validity')}</Text>
				<View className="rounded-field bg-band p-3.5">
					<Text testID="invitation-link" selectable variant="small">
						{link}
					</Text>
				</View>
				<View className="gap-1">
					<Button
						label={t(copied ? 'parent.invite.copied' : 'parent.invite.share')}
						icon={Share2}
						onPress={() => share(link)}
					/>
					<Button kind="quiet" label={t('common.done')} onPress={onClose} />
				</View>
			</>
		);
	}

	const badAddress = result?.failure === 'invalid' && email !== undefined;
	return (
		<>
			<Text tone="soft">
				{t(renews ? 'parent.invite.replaces' : `parent.invite.${role}.about`)}
			</Text>
			{!renews && (
				<TextField
					label={t('parent.invite.label')}
					value={label}
					onChange={setLabel}
					error={labelError}
					autoComplete="off"
				/>
			)}
			<TextField
				label={t('parent.invite.email')}
				value={address}
				onChange={(typed) => {
					setAddress(typed);
					setResult(undefined);
				}}
				error={badAddress ? t('parent.invite.badEmail') : undefined}
				inputMode="email"
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				onSubmitEditing={() => issue()}
			/>
			{result && !badAddress && (
				<Notice tone="danger" text={failureText(t, result.failure)} />
			)}
			<Button
				label={t(email ? 'parent.invite.send' : 'parent.invite.share')}
				icon={email ? Mail : Share2}
				busy={busy}
				onPress={issue}
			/>
		</>
	);
}
