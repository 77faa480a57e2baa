import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '@/src/components/family/member-row';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { EmptyState, Loading } from '@/src/components/ui/states';
import { useFamily } from '@/src/hooks/use-family';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { FamilyView, Member } from '@/src/protocol/family-view';

export function MembersScreen(): ReactNode {
	const { t } = useTranslation();
	const view = useFamily(({ seat }) => seat.view);
	return (
		<Screen header={<BackHeader title={t('teen.members.title')} />}>
			{view ? <Members view={view} /> : <NoMembersYet />}
		</Screen>
	);
}

/** Each with what they can see of the teen. */
function Members({ view: { members, me } }: { view: FamilyView }): ReactNode {
	const { t } = useTranslation();
	const row = (member: Member): ReactNode => {
		const isMe = member.id === me.id;
		const detail = isMe ? member.displayName : t(`teen.members.${member.role}`);
		return <MemberRow key={member.id} member={member} isMe={isMe} detail={detail} />;
	};
	return (
		<>
			<Band title={t('family.grownUps')} />
			{members.filter(({ role }) => role !== 'child').map(row)}
			<Band title={t('family.children')} />
			{members.filter(({ role }) => role === 'child').map(row)}
		</>
	);
}

function NoMembersYet(): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const offline = useFamily(({ seat }) => seat.connection === 'offline');
	if (!offline) return <Loading label={t('common.loading')} />;
	return (
		<EmptyState
			icon={CloudOff}
			tone="soft"
			title={t('common.loadFailed.title')}
			message={t('common.loadFailed.message')}
		>
			<Button label={t('common.tryAgain')} onPress={() => family.run('refresh')} />
		</EmptyState>
	);
}
