import { router, useNavigation } from 'expo-router';
import { createContext, use, useState, type ReactNode } from 'react';

import type { JoinChoices } from '@/src/sync/commands/child';

import { ScreenStack } from '../shell/screen-stack';
import type { FoundFamily } from './code-step';

export type JoinDraft = JoinChoices & { found: FoundFamily };

type Joining = {
	/** Undefined until a code has been accepted, and again after a reload. */
	draft?: JoinDraft;
	setDraft: (draft: JoinDraft) => void;
	/** Closes all the steps at once. */
	finish: () => void;
};

const JoiningContext = createContext<Joining | undefined>(undefined);

export function useJoining(): Joining {
	const joining = use(JoiningContext);
	if (!joining) throw new Error('A step of joining is outside its layout');
	return joining;
}

/** Each step is a route, so that a swipe, Android's button and a browser's Back all go back by one. */
export function JoinLayout(): ReactNode {
	const navigation = useNavigation();
	const [draft, setDraft] = useState<JoinDraft>();
	const finish = (): void => {
		if (!navigation.isFocused()) return;
		if (navigation.canGoBack()) navigation.goBack();
		else router.replace('/');
	};
	return (
		<JoiningContext value={{ draft, setDraft, finish }}>
			<ScreenStack />
		</JoiningContext>
	);
}
