import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { TabHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { LIMITS } from '@/src/domain/limits';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import type { FamilyView } from '@/src/protocol/family-view';

import { ChildRows } from './child-rows';
import { GrownUpRows } from './grown-up-rows';
import { InviteSheet, type InviteRequest } from './invite-sheet';
import { JoinCodeCard } from './join-code';
import { AwaitingCopy, SeatNotices, useSeat } from './seat-status';

const INVITED_ROLES = ['relative', 'parent'] as const;

export function FamilyScreen(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { view } = useSeat('parent');
	if (useNotebook(({ membership }) => membership?.role) !== 'parent')
		return <Redirect href="/" />;

	return (
		<Screen
			tab
			header={
				<TabHeader title={t('common.tabs.family')}>
					{view && (
						<Text variant="caption" tone="soft">
							{t('parent.seats', {
								taken: formats.number(view.members.length),
								most: formats.number(LIMITS.familyMembers),
							})}
						</Text>
					)}
				</TabHeader>
			}
		>
			{view ? <Family view={view} /> : <AwaitingCopy as="parent" />}
		</Screen>
	);
}

function Family({ view }: { view: FamilyView }): ReactNode {
	const { t } = useTranslation();
	const sheets = useSheets<'invite'>();
	const [request, setRequest] = useState<InviteRequest>({ role: 'relative' });
	const invite = (wanted: InviteRequest): void => {
		setRequest(wanted);
		sheets.show('invite');
	};

	return (
		<>
			<SeatNotices as="parent" />
			<Band title={t('family.children')} />
			<ChildRows view={view} />
			{view.children.length === 0 && (
				<Text variant="small" tone="soft" className="px-5 py-4">
					{t('parent.noChildren')}
				</Text>
			)}
			<GrownUpRows view={view} onInvite={invite} />
			{view.members.length < LIMITS.familyMembers ? (
				<View className="gap-3 px-5 pt-4">
					<JoinCodeCard code={view.joinCode} />
					<View className="flex-row flex-wrap gap-3">
						{INVITED_ROLES.map((role) => (
							<Button
								key={role}
								kind="secondary"
								label={t(`parent.invite.${role}.title`)}
								onPress={() => invite({ role })}
								className="shrink grow"
							/>
						))}
					</View>
				</View>
			) : (
				<Notice text={t('family.failure.familyFull')} className="mx-5 mt-4" />
			)}
			<InviteSheet {...sheets.props('invite')} {...request} />
		</>
	);
}
