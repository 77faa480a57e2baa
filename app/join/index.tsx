import { lazyScreen } from '@/src/screens/shell/lazy-screen';

export default lazyScreen('JoinScreen');
