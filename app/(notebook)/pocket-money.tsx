export { PocketMoneyScreen as default } from '@/src/screens/pocket-money/pocket-money-screen';
