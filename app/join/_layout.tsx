export { JoinLayout as default } from '@/src/screens/join/join-layout';
