import { Tabs } from 'expo-router/js-tabs';
import { useIsFocused, useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { HiddenTabContext } from '@/src/hooks/use-runtime';

import { Coverable } from './coverable';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
	return (
		<Tabs
			// So that Back from a slice's entries is the chart. A browser also remembers repeat visits.
			backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
			screenOptions={{ headerShown: false, freezeOnBlur: true }}
			screenLayout={({ route, children }) => <Tab routeKey={route.key}>{children}</Tab>}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tabs.Screen name="index" />
		</Tabs>
	);
}

function Tab({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
	const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
	// Focus comes one render sooner, so the tab catches up in the render that shows it.
	const hidden = !useIsFocused() && !chosen;
	return (
		<HiddenTabContext value={hidden}>
			<Coverable>{children}</Coverable>
		</HiddenTabContext>
	);
}
