export { NotFoundScreen as default } from '@/src/screens/shell/lost-screens';
