export { TransactionsScreen as default } from '@/src/screens/transactions/transactions-screen';
