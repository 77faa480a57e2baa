export { RepeatFormScreen as default } from '@/src/screens/repeats/repeat-form-screen';
