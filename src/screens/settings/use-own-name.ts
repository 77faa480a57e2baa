import { updateProfile } from '@/src/domain/profile';
import { useFamily } from '@/src/hooks/use-family';
import { useReport } from '@/src/hooks/use-report';
import { useNotebook, useRuntime } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';

/** A child's name travels with the notebook. A parent's is the server's, as they may have two phones. */
export function useOwnName(): [name: string, rename: (name: string) => Promise<unknown>] {
	const { family } = useRuntime();
	const report = useReport();
	const save = useSave();
	const isParent = useNotebook(({ membership }) => membership?.role === 'parent');
	const inNotebook = useNotebook(({ profile }) => profile.displayName);
	const inFamily = useFamily(({ seat }) => seat.view?.me.displayName);
	return [
		(isParent && inFamily) || inNotebook,
		async (displayName) => {
			if (isParent && !report(await family.run('rename', 'parent', displayName)))
				return false;
			return save(updateProfile({ displayName }));
		},
	];
}
