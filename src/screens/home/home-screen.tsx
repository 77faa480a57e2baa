import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_CLEARANCE, AddButton } from '@/src/components/ui/add-button';
import { Button, IconButton } from '@/src/components/ui/button';
import { useCrampedScreen, useRoomyScreen } from '@/src/components/ui/screen-height';
import { EmptyState, Notice } from '@/src/components/ui/states';
import { dismissSkipped } from '@/src/domain/schedules/post-due';
import { useFamily } from '@/src/hooks/use-family';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';

import { FamilyAlerts, FamilyNews } from '../family-notices/family-notices';
import { AgainChips } from './again-chips';
import { BalanceHeader } from './balance-header';
import { ChildrenGlance } from './children-glance';
import { SpendOn } from './spend-on';
import { TopGoals } from './top-goals';

export function HomeScreen(): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const { top } = useSafeAreaInsets();
	const roomy = useRoomyScreen();
	const cramped = useCrampedScreen();
	const empty = useNotebook(({ entries }) => entries.size === 0);
	// Under the children's figures, "No entries yet" would seem to be about them.
	const showsChildren = useFamily(({ children }) => Object.keys(children).length > 0);
	const skipped = useNotebook(({ skippedPayments }) => skippedPayments);
	const invites = empty && !showsChildren;
	const add = (): void => router.navigate('/entry');

	return (
		<View className="flex-1 bg-band" style={{ paddingTop: top }}>
			<ScrollView bounces={false} contentContainerClassName="grow">
				<BalanceHeader />
				<View
					className="grow gap-4 bg-canvas pt-4"
					style={{ paddingBottom: ADD_BUTTON_CLEARANCE }}
				>
					{skipped > 0 && (
						<Notice
							tone="caution"
							text={t('home.skipped', { count: skipped })}
							className="mx-5"
						>
							<IconButton
								label={t('common.close')}
								icon={X}
								className="-me-3"
								onPress={() => save(dismissSkipped)}
							/>
						</Notice>
					)}
					<FamilyAlerts />
					<ChildrenGlance />
					<SpendOn />
					<AgainChips />
					<FamilyNews />
					<TopGoals inviting={!empty} />
					{invites && (
						<EmptyState
							icon={roomy ? NotebookPen : undefined}
							title={t('home.empty.title')}
							message={t('home.empty.message')}
						>
							<Button label={t('home.empty.add')} icon={Plus} onPress={add} />
							<Button
								kind="quiet"
								label={t('entry.count.title')}
								onPress={() => router.navigate('/count')}
							/>
						</EmptyState>
					)}
				</View>
			</ScrollView>
			{/* On a short screen it would cover the other Add. */}
			{!(invites && cramped) && <AddButton label={t('entry.add')} onPress={add} />}
		</View>
	);
}
