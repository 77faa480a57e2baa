import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/src/services/lifecycle';

export const lifecycle: Lifecycle = {
	onForeground(listener) {
		const subscription = AppState.addEventListener('change', (state) => {
			if (state === 'active') listener();
		});
		return () => subscription.remove();
	},
	onOnline(listener) {
		const subscription = addNetworkStateListener(({ isConnected }) => {
			if (isConnected) listener();
		});
		return () => subscription.remove();
	},
};
