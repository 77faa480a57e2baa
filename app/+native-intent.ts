export { redirectSystemPath } from '@/src/screens/sign-in/system-path';
