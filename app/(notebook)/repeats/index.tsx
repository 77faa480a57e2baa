export { RepeatsScreen as default } from '@/src/screens/repeats/repeats-screen';
