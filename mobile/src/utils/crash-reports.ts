import Constants from 'expo-constants';

/** An error's message can quote what a user typed, so only its kind and stack frames leave the phone. */
function withoutMessage({ name, message, stack = '' }: Error): Error {
    return Object.assign(new Error(name), { name, stack: stack.replace(message, '') });
}

export async function reportCrash(error: Error): Promise<void> {
    // Firebase breaks at import in a build that lacks its config files.
    if (!Constants.expoConfig?.extra?.reportsCrashes) return;
    const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
    recordError(getCrashlytics(), withoutMessage(error));
}
