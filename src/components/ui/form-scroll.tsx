export { KeyboardAwareScrollView as FormScroll } from 'react-native-keyboard-controller';
