import '@expo/metro-runtime';
import './theme/global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { watchHistory } from './hooks/use-page-guard';
import { RuntimeContext } from './hooks/use-runtime';
import { AppShell } from './screens/shell/app-shell';
import type { Services } from './services/services';
import { keepCurrent } from './store/chores';
import { createRuntime, type Runtime } from './store/runtime';

const routes = require.context('../app');

/** Starts Kelumo on the services that an entry point hands in. */
export function mount(services: Services): Runtime {
	void preventAutoHideAsync();
	watchHistory();
	const runtime = createRuntime(services);
	keepCurrent(runtime);
	registerRootComponent(function Kelumo(): ReactNode {
		return (
			<RuntimeContext value={runtime}>
				<AppShell>
					<ExpoRoot context={routes} />
				</AppShell>
			</RuntimeContext>
		);
	});
	return runtime;
}
