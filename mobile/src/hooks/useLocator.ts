import { useMutation } from '@tanstack/react-query';
import { currentPin, type Pin } from '../services/location';

export type { Pin };

export function useLocator(onFound: (pin: Pin) => void): {
    locate: () => void;
    isLocating: boolean;
    hasFailed: boolean;
} {
    const { mutate, isPending, data } = useMutation({
        mutationFn: currentPin,
        onSuccess: (pin) => pin && onFound(pin)
    });
    return { locate: () => mutate(), isLocating: isPending, hasFailed: data === null };
}
