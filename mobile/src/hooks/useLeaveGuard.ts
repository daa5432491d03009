import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm, type Question } from '../stores/overlay.store';

/** Asks before a screen with unsaved text is left, by any way back. */
export function useLeaveGuard(isUnsaved: boolean, question: Question): void {
    const navigation = useNavigation();
    usePreventRemove(isUnsaved, ({ data }) => {
        void askToConfirm(question).then((leaves) => leaves && navigation.dispatch(data.action));
    });
}
