export { CountScreen as default } from '@/src/screens/count/count-screen';
