import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { goBack } from '@/src/components/ui/go-back';
import { BackHeader } from '@/src/components/ui/header';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Band, Card, SectionLabel } from '@/src/components/ui/section';
import { EmptyState, Notice } from '@/src/components/ui/states';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { updatePreferences } from '@/src/domain/profile';
import { plannedReminders } from '@/src/domain/reminders';
import { useNotebook, useServices } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { useFormats } from '@/src/i18n/formats-context';
import type { NotificationPermission } from '@/src/services/notifier';

import { usePermission } from './use-permission';

export function RemindersScreen(): ReactNode {
	const { t } = useTranslation();
	const { notifications } = useServices();
	return (
		<Screen header={<BackHeader title={t('reminders.title')} />}>
			{notifications ? (
				<ReminderChoices permission={notifications.permission} />
			) : (
				<EmptyState
					icon={BellOff}
					tone="soft"
					title={t('reminders.unsupported.title')}
					message={t('reminders.unsupported.message')}
				>
					<Button kind="secondary" label={t('common.close')} onPress={goBack} />
				</EmptyState>
			)}
		</Screen>
	);
}

function ReminderChoices({ permission }: { permission: NotificationPermission }): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const { remindersOn, eveningNudge } = useNotebook((notebook) => notebook.preferences);
	const { granted, ask } = usePermission(permission);

	// The wish is kept after a refusal, so that allowing notifications later is all it takes.
	const switchTo = useSingleFlight(async (on: boolean) => {
		if (on) await ask();
		await save(updatePreferences({ remindersOn: on }));
	});
	// After a restore this phone may never have been asked, and until then its settings have no switch.
	const allow = async (): Promise<unknown> => (await ask()) || permission.openSettings();

	return (
		<>
			<SwitchRow
				title={t('reminders.switch')}
				detail={t('reminders.discreet')}
				value={remindersOn}
				onChange={switchTo}
			/>
			{remindersOn && granted === false && (
				<View className="gap-2 p-5">
					<Notice tone="caution" icon={BellOff} text={t('reminders.refused')} />
					<Button kind="secondary" label={t('reminders.openSettings')} onPress={allow} />
				</View>
			)}
			<Band title={t('reminders.when')} />
			<Row
				title={t('reminders.pocketMoney.title')}
				detail={t('reminders.pocketMoney.detail')}
				leading={<Disc glyph={Wallet} tone={remindersOn ? 'income' : 'soft'} size={40} />}
			/>
			<Row
				title={t('reminders.deadline.title')}
				detail={t('reminders.deadline.detail')}
				leading={<Disc glyph={Target} tone={remindersOn ? 'saving' : 'soft'} size={40} />}
			/>
			{remindersOn && (
				<SwitchRow
					title={t('reminders.nudge.title')}
					detail={t('reminders.nudge.detail')}
					leading={<Disc glyph={Moon} tone={eveningNudge ? 'brand' : 'soft'} size={40} />}
					value={eveningNudge}
					onChange={(on) => save(updatePreferences({ eveningNudge: on }))}
				/>
			)}
			{remindersOn && granted && <NextReminder />}
		</>
	);
}

function NextReminder(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const planned = plannedReminders(useNotebook(), useServices().device.now());
	const [next] = planned.sort((a, b) => a.date.getTime() - b.date.getTime());
	if (!next) return <Notice text={t('reminders.nothingPlanned')} className="m-5" />;
	return (
		<View className="gap-2 p-5">
			<SectionLabel>{t('reminders.next')}</SectionLabel>
			<Card>
				<Row
					plain
					title={t(`reminders.texts.${next.kind}`)}
					detail={formats.instant(next.date)}
					leading={<Disc glyph={Bell} size={40} />}
				/>
			</Card>
		</View>
	);
}
