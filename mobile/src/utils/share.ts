import { Share } from 'react-native';

/** Whether a share sheet opened. */
export async function shareText(message: string): Promise<boolean> {
    try {
        await Share.share({ message });
        return true;
    } catch (error) {
        // A browser reports a sheet that was closed as an error. Most desktop ones have no sheet at all.
        return error instanceof Error && error.name === 'AbortError';
    }
}
