import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColumnWidth } from '@/src/components/ui/column';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { useNotebook } from '@/src/hooks/use-runtime';

const TABS = [
	{ name: 'index', label: 'home', icon: House },
	{ name: 'transactions', label: 'transactions', icon: List },
	{ name: 'goals', label: 'goals', icon: Target },
	{ name: 'charts', label: 'charts', icon: ChartPie },
	{ name: 'family', label: 'family', icon: Users },
	{ name: 'settings', label: 'settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const { i18n } = useTranslation();
	const width = useColumnWidth();
	const isParent = useNotebook(({ membership }) => membership?.role === 'parent');
	const tabs = TABS.filter(
		({ name }) => state.routeNames.includes(name) && (name !== 'family' || isParent)
	);

	// The bar lays out with every label. If that overflows, only the open tab keeps its own.
	const layout = `${i18n.language}/${tabs.length}/${width}`;
	const [crowdedLayout, setCrowdedLayout] = useState<string>();
	const crowded = crowdedLayout === layout;

	return (
		<View
			role="navigation"
			className="flex-row overflow-hidden border-t border-line bg-canvas"
			style={{ paddingBottom: insets.bottom }}
		>
			<View
				key={layout}
				role="tablist"
				className="grow flex-row"
				onLayout={({ nativeEvent }) =>
					nativeEvent.layout.width > width + 1 && setCrowdedLayout(layout)
				}
			>
				{tabs.map((tab) => (
					<TabButton
						key={tab.name}
						{...tab}
						selected={state.routes[state.index]?.name === tab.name}
						crowded={crowded}
						navigation={navigation}
					/>
				))}
			</View>
		</View>
	);
}

type TabButtonProps = (typeof TABS)[number] & {
	selected: boolean;
	crowded: boolean;
	navigation: BottomTabBarProps['navigation'];
};

const TabButton = memo(function TabButton({
	name,
	label,
	icon,
	selected,
	crowded,
	navigation,
}: TabButtonProps): ReactNode {
	const { t } = useTranslation();
	const tone = selected ? 'brand' : 'soft';
	return (
		<Touchable
			role="tab"
			aria-selected={selected}
			aria-label={t(`common.tabs.${label}`)}
			onPress={() => navigation.navigate(name)}
			className="h-14.5 min-w-11 grow items-center gap-1 px-1 pt-2"
		>
			<Icon glyph={icon} tone={tone} size={22} />
			{(selected || !crowded) && (
				<Text variant="tab" tone={tone}>
					{t(`common.tabs.${label}`)}
				</Text>
			)}
		</Touchable>
	);
});
