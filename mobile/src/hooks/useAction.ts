import { useMutation } from '@tanstack/react-query';
import { showToast } from '../stores/overlay.store';
import { describeError } from '../utils/api-error';
import { haptics } from '../utils/haptics';

export interface Action<Argument = void> {
    run: (argument: Argument) => void;
    isBusy: boolean;
}

/** Something that a button does on the server. A failure shows as a toast. */
export function useAction<Argument = void>(act: (argument: Argument) => Promise<unknown>): Action<Argument> {
    const { mutate, isPending } = useMutation({
        mutationFn: act,
        onError: (error) => {
            haptics.failure();
            showToast({ text: describeError(error), tone: 'danger' });
        }
    });
    return { run: mutate, isBusy: isPending };
}
