export { CrashScreen as ErrorBoundary } from '@/src/screens/shell/lost-screens';
export { RootLayout as default } from '@/src/screens/shell/root-layout';
