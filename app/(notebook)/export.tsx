import { lazyScreen } from '@/src/components/ui/lazy-screen';

export default lazyScreen(
	async () => (await import('@/src/screens/export/export-screen')).ExportScreen
);
