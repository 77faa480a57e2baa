import { Tabs } from 'expo-router/js-tabs';
import { useIsFocused, useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { HiddenTabContext } from '@/src/hooks/use-runtime';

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
	// Focus comes one render sooner, and a list measures itself as soon as it has that.
	const hidden = !useIsFocused() && !chosen;
	// A browser would lay out and paint every tab behind the open one.
	const display = hidden && Platform.OS === 'web' ? 'none' : 'flex';
	return (
		<HiddenTabContext value={hidden}>
			<View style={{ flex: 1, display }}>{children}</View>
		</HiddenTabContext>
	);
}
