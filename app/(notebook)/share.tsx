import { lazyScreen } from '@/src/components/ui/lazy-screen';

export default lazyScreen(
	async () => (await import('@/src/screens/share/share-screen')).ShareScreen
);
