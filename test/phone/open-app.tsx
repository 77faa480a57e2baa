import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { SLIDE } from '@/src/components/ui/sliding-sheet';
import { hideToast } from '@/src/components/ui/toast';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { RuntimeContext } from '@/src/hooks/use-runtime';
import { AppShell } from '@/src/screens/shell/app-shell';
import type { Services } from '@/src/services/services';
import { runChores } from '@/src/store/chores';
import { createRuntime } from '@/src/store/runtime';

import { testServices } from '../test-services';

// The default of one second is too short for a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Metro's `require.context`. expo-router's own stand-in for it also replaces Reanimated with a mock.
const routes = Object.assign((key: string) => require(path.resolve('app', key)), {
	id: 'app',
	resolve: (key: string) => key,
	keys: () =>
		readdirSync('app', { recursive: true, encoding: 'utf8' })
			.filter((file) => /\.tsx?$/.test(file))
			.map((file) => `./${file.replaceAll(path.sep, '/')}`),
});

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
				<ExpoRoot context={routes} location={url} />
			</AppShell>
		</RuntimeContext>
	);
	await settle();
	return runtime;
}

/** Lets pending saves and loads finish. */
export function settle(milliseconds = 0) {
	return act(() => new Promise((resolve) => setTimeout(resolve, milliseconds)));
}

export async function tap(name: string | RegExp, role = 'button') {
	const control = await screen.findByRole(role, { name });
	const inOverlay = screen.UNSAFE_queryAllByProps({ accessibilityViewIsModal: true }).length > 0;
	fireEvent.press(control);
	await settle();
	// A sheet that is sliding away still hides the screen behind it from queries.
	if (inOverlay) await settle(SLIDE.duration);
}

export function type(label: string, text: string) {
	fireEvent.changeText(screen.getByLabelText(label), text);
}
