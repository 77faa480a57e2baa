import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Notice } from '@/src/components/ui/states';
import { Touchable } from '@/src/components/ui/touchable';
import { acknowledgeAdults, dismissLostSeat, newAdults } from '@/src/domain/family/membership';
import { useFamily } from '@/src/hooks/use-family';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';

import { pledgeTitle } from '../answer-pledge/pledge-title';
import { useOpenPledges } from '../answer-pledge/use-open-pledges';
import { LeavingNotice } from './leaving-notice';
import { Prompt } from './prompt';
import { NoRoomNotice, OfflineStatus, ReviewPrompt } from './sharing-status';

/** What goes first on Home, because sharing isn't as the teen may think it is. */
export function FamilyAlerts(): ReactNode {
	return (
		<>
			<LostSeat />
			<LeavingNotice className="mx-5" />
			<ReviewPrompt />
			<NoRoomNotice />
		</>
	);
}

/** These come and go by themselves, so they sit below the one-tap chips and never move them. */
export function FamilyNews(): ReactNode {
	return (
		<>
			<NewAdults />
			<WaitingPledges />
			<OfflineStatus />
		</>
	);
}

function LostSeat(): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const role = useNotebook(({ lostSeat }) => lostSeat?.role);
	if (!role) return null;
	const isChild = role === 'child';
	return (
		<Prompt
			icon={Unlink}
			title={t('teen.notices.lostSeat')}
			message={t(isChild ? 'teen.notices.lostChild' : 'teen.notices.lostParent')}
		>
			<Button
				kind="secondary"
				label={t('common.close')}
				className="shrink grow bg-canvas"
				onPress={() => save(dismissLostSeat)}
			/>
			<Button
				label={t(isChild ? 'teen.notices.scan' : 'teen.notices.signIn')}
				className="shrink grow"
				onPress={() => router.navigate(isChild ? '/join' : '/create-family')}
			/>
		</Prompt>
	);
}

function NewAdults(): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const notebook = useNotebook();
	const members = useFamily(({ seat }) => seat.view?.members);
	return newAdults(notebook, members ?? []).map(({ id, role, displayName: name }) => (
		<Notice
			key={id}
			icon={UserPlus}
			text={t(
				role === 'parent' ? 'teen.notices.parentJoined' : 'teen.notices.relativeJoined',
				{ name }
			)}
			className="mx-5"
		>
			<IconButton
				label={t('common.close')}
				icon={X}
				tone="soft"
				className="-me-3"
				onPress={() => save(acknowledgeAdults([id]))}
			/>
		</Notice>
	));
}

function WaitingPledges(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const waiting = useOpenPledges().filter(({ postponed }) => !postponed);
	const [first, second] = waiting;
	if (!first) return null;
	return (
		<Touchable className="mx-5" onPress={() => router.navigate('/goals')}>
			<Notice
				tone="income"
				icon={Heart}
				text={
					second
						? t('teen.pledge.waiting', { count: waiting.length })
						: pledgeTitle(t, formats, first)
				}
			>
				<Icon glyph={ChevronRight} tone="soft" size={18} directional />
			</Notice>
		</Touchable>
	);
}
