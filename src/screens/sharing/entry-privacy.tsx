import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/src/components/ui/chip';
import { Text } from '@/src/components/ui/text';
import { inScope } from '@/src/domain/family/scope';
import type { Entry } from '@/src/domain/records';
import { useNotebook } from '@/src/hooks/use-runtime';

const ICONS = { shared: Eye, private: Lock, tooEarly: EyeOff };

/** A new entry has no `createdAt` yet. */
type Draft = Pick<Entry, 'date' | 'shared' | 'goalId'> & { createdAt?: number };

/** What would become of the entry once saved. Undefined for anyone but a child in a family. */
function usePrivacy({ date, shared, createdAt = Infinity }: Draft): keyof typeof ICONS | undefined {
	return useNotebook(({ sharing }) => {
		if (!sharing) return undefined;
		if (!shared) return 'private';
		return inScope({ date, createdAt }, sharing.scope) ? 'shared' : 'tooEarly';
	});
}

export function PrivacyChip({
	draft,
	onChange,
}: {
	draft: Draft;
	onChange: (shared: boolean) => void;
}): ReactNode {
	const { t } = useTranslation();
	const privacy = usePrivacy(draft);
	if (!privacy) return null;
	return (
		<Chip
			icon={ICONS[privacy]}
			label={t(`teen.privacy.${privacy}`)}
			active={!draft.shared}
			onPress={() => onChange(!draft.shared)}
		/>
	);
}

/** Says why an entry isn't shared though the teen didn't hide it, and what shows all the same. */
export function PrivacyHint({
	draft,
	repeats = false,
}: {
	draft: Draft;
	repeats?: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const privacy = usePrivacy(draft);
	const goal = useNotebook(({ goals }) => goals.get(draft.goalId ?? ''));
	if (!privacy || privacy === 'shared') return null;
	const lines = [
		privacy === 'tooEarly' &&
			t(repeats ? 'teen.privacy.repeatsHint' : 'teen.privacy.tooEarlyHint'),
		goal?.visibleToFamily === true && t('teen.privacy.goalHint', { goal: goal.name }),
	];
	return lines
		.filter((line) => line !== false)
		.map((line) => (
			<Text key={line} variant="caption" tone="soft" className="px-5">
				{line}
			</Text>
		));
}
