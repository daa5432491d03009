// React Native's own views let the keyboard cover inputs on Android 15.
export {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardProvider,
    KeyboardStickyView,
    useKeyboardState
} from 'react-native-keyboard-controller';

export const listKeyboardMode = 'on-drag';
