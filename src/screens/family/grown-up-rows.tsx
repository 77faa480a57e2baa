import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '@/src/components/family/member-row';
import { Disc } from '@/src/components/ui/icon';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { Row } from '@/src/components/ui/row';
import { Band } from '@/src/components/ui/section';
import { useSheets } from '@/src/components/ui/use-sheets';
import { localDay } from '@/src/domain/calendar';
import { useNow } from '@/src/hooks/use-now';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import type { FamilyView, Invitation, Member } from '@/src/protocol/family-view';

import type { InviteRequest } from './invite-sheet';
import { useRemoveMember } from './use-remove-member';

type Props = { view: FamilyView; onInvite: (request: InviteRequest) => void };
type Chosen = { title: string; member?: Member; invitation?: Invitation };

/** The grown-ups who are in the family and those who are invited, with what can be done to each. */
export function GrownUpRows({ view: { me, members, invitations }, onInvite }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { family } = useRuntime();
	const report = useReport();
	const remove = useRemoveMember();
	const now = useNow();
	const sheets = useSheets<'menu'>();
	const [{ title, member, invitation }, setChosen] = useState<Chosen>({ title: '' });
	const choose = (chosen: Chosen): void => {
		setChosen(chosen);
		sheets.show('menu');
	};
	const works = ({ expiresAt }: Invitation): boolean => Date.parse(expiresAt) > now;
	const waiting = invitations.filter(({ memberId }) => memberId === null);

	return (
		<>
			<Band title={t('family.grownUps')} />
			{members
				.filter(({ role }) => role !== 'child')
				.map((grownUp) => {
					const { id, owner, displayName } = grownUp;
					const taken = invitations.find(({ memberId }) => memberId === id);
					const chosen = { title: displayName, member: grownUp, invitation: taken };
					return (
						<MemberRow
							key={id}
							member={grownUp}
							isMe={id === me.id}
							onPress={id === me.id || owner ? undefined : () => choose(chosen)}
						/>
					);
				})}
			{waiting.length > 0 && <Band title={t('parent.invite.waiting')} />}
			{waiting.map((sent) => {
				const role = t(sent.role === 'parent' ? 'family.roles.parent' : 'relative.role');
				const date = formats.day(localDay(new Date(sent.expiresAt)), 'short');
				const state = t(works(sent) ? 'parent.invite.until' : 'parent.invite.expired', {
					date,
				});
				return (
					<Row
						key={sent.id}
						title={sent.label ?? role}
						detail={sent.label ? `${role} · ${state}` : state}
						leading={<Disc glyph={works(sent) ? Link : Unlink} tone="soft" />}
						chevron
						onPress={() => choose({ title: sent.label ?? role, invitation: sent })}
					/>
				);
			})}
			<MenuSheet
				{...sheets.props('menu')}
				title={title}
				items={[
					invitation !== undefined && {
						label: t('parent.invite.renew'),
						icon: Link,
						onPress: () => onInvite({ role: invitation.role, renews: invitation.id }),
					},
					invitation !== undefined &&
						(!member || works(invitation)) && {
							label: t('parent.invite.revoke'),
							detail: member && t('parent.invite.staysIn'),
							icon: Unlink,
							destructive: !member,
							onPress: async () =>
								report(
									await family.run('revokeInvitation', invitation.id),
									t('parent.invite.revoked')
								),
						},
					member !== undefined && {
						label: t('parent.remove.action'),
						icon: UserMinus,
						destructive: true,
						onPress: () => remove(member),
					},
				]}
			/>
		</>
	);
}
