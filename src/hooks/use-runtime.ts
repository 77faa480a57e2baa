import { createContext, use, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Day } from '@/src/domain/calendar';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Services } from '@/src/services/services';
import type { NotebookState } from '@/src/store/notebook-store';
import type { Runtime } from '@/src/store/runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
	const runtime = use(RuntimeContext);
	if (!runtime) throw new Error('Kelumo is not mounted');
	return runtime;
}

export function useServices(): Services {
	return useRuntime().services;
}

/** Rolls over at midnight. */
export function useToday(): Day {
	return useStore(useRuntime().today);
}

export function useNotebookStatus(): NotebookState['status'] {
	return useStore(useRuntime().store.state, (state) => state.status);
}

/** True in a tab that isn't the open one. It catches up when it opens, so no save pays for it. */
export const HiddenTabContext = createContext(false);

function notebookIn(state: NotebookState): Notebook {
	if (state.status !== 'ready') throw new Error('No notebook is open');
	return state.notebook;
}

const ignoreChanges = (): (() => void) => () => undefined;

/**
 * For screens under `app/(notebook)`. Select a stored part or a plain value, and derive the rest
 * while rendering: a selector that builds a new object never settles.
 */
export function useNotebook(): Notebook;
export function useNotebook<Part>(select: (notebook: Notebook) => Part): Part;
export function useNotebook(select?: (notebook: Notebook) => unknown): unknown {
	const { subscribe, getState } = useRuntime().store.state;
	return useSyncExternalStore(use(HiddenTabContext) ? ignoreChanges : subscribe, () => {
		const notebook = notebookIn(getState());
		return select ? select(notebook) : notebook;
	});
}

/** Reads the notebook when something is pressed, without drawing again each time it changes. */
export function useNotebookReader(): () => Notebook {
	const { getState } = useRuntime().store.state;
	return () => notebookIn(getState());
}

/** The notebook as it was when the component first showed. */
export function useNotebookAsOpened(): Notebook {
	const [notebook] = useState(useNotebookReader());
	return notebook;
}
