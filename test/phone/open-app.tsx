import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { hideToast } from '@/src/components/ui/toast';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { RuntimeContext } from '@/src/hooks/use-runtime';
import { AppShell } from '@/src/screens/shell/app-shell';
import type { Services } from '@/src/services/services';
import { runChores } from '@/src/store/chores';
import { createRuntime } from '@/src/store/runtime';

import { testServices } from '../test-services';

type Options = { notebook?: Notebook; url?: string; services?: Partial<Services> };

/** The whole app, with its real routes, on a phone in memory. */
export async function openApp({ notebook, url = '/', services }: Options = {}) {
	const runtime = createRuntime(testServices(services));
	if (notebook) await runtime.store.replace(notebook);
	await runChores(runtime);
	hideToast();
	render(
		<RuntimeContext value={runtime}>
			<AppShell>
				<ExpoRoot context={getMockContext('app')} location={url} />
			</AppShell>
		</RuntimeContext>
	);
	await settle();
	return runtime;
}

/** Lets pending saves and loads finish. */
export function settle() {
	return act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function tap(name: string | RegExp, role = 'button') {
	fireEvent.press(await screen.findByRole(role, { name }));
	await settle();
}
