// A browser makes room for its keyboard itself, and the phone's library would add a quarter to the download.
export {
    ScrollView as KeyboardAwareScrollView,
    View as KeyboardAvoidingView,
    View as KeyboardStickyView
} from 'react-native';
export { Fragment as KeyboardProvider } from 'react';

export function useKeyboardState<Value>(select: (keyboard: { isVisible: boolean }) => Value): Value {
    return select({ isVisible: false });
}

// react-native-web takes any scroll for a drag, even a covered list's, and would blur the field being typed in.
export const listKeyboardMode = 'none';
