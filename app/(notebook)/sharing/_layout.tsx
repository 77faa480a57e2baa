export { SharingLayout as default } from '@/src/screens/sharing/sharing-layout';
