import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/src/protocol/family-view';

import { Row, type RowProps } from '../ui/row';
import { MemberAvatar } from './member-avatar';

type Props = Pick<RowProps, 'detail' | 'value' | 'trailing' | 'plain' | 'onPress'> & {
	member: Pick<Member, 'displayName' | 'role'>;
	isMe?: boolean;
};

/** A member of the family, over their role unless there is a `detail`. */
export function MemberRow({ member, isMe = false, detail, ...row }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Row
			{...row}
			title={isMe ? t('family.you') : member.displayName}
			titleLines={2}
			detail={detail ?? t(`family.roles.${member.role}`)}
			leading={<MemberAvatar name={member.displayName} />}
			chevron={row.onPress !== undefined && !row.value}
		/>
	);
}
