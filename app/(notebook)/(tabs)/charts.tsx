import { lazyScreen } from '@/src/components/ui/lazy-screen';

export default lazyScreen(
	async () => (await import('@/src/screens/charts/charts-screen')).ChartsScreen
);
