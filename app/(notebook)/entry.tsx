export { EntryScreen as default } from '@/src/screens/entry/entry-screen';
