import { useEffect, useState } from 'react';

import { useRuntime } from '@/src/hooks/use-runtime';
import type { NotificationPermission } from '@/src/services/notifier';

type Permission = {
	/** Undefined until the device has answered. */ granted?: boolean;
	ask: () => Promise<boolean>;
};

/** Looks again whenever the app comes back, since that may be from the system's settings. */
export function usePermission(permission: NotificationPermission): Permission {
	const { services, reminders } = useRuntime();
	const { lifecycle } = services;
	const [granted, setGranted] = useState<boolean>();
	useEffect(() => {
		const look = (): void =>
			void permission.granted().then(setGranted, () => setGranted(false));
		look();
		return lifecycle.onForeground(look);
	}, [lifecycle, permission]);

	const ask = async (): Promise<boolean> => {
		const answer = await permission.request().catch(() => false);
		setGranted(answer);
		void reminders.refresh();
		return answer;
	};
	return { granted, ask };
}
