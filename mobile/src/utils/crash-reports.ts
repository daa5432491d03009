import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

let record: ((error: Error) => void) | undefined;

/** An error's message can quote what a user typed, so only its kind and stack frames leave the phone. */
function withoutMessage(error: unknown): Error {
    const { name, message, stack = '' } = error instanceof Error ? error : new Error();
    return Object.assign(new Error(name), { name, stack: stack.replace(message, '') });
}

export function startCrashReports(): void {
    if (!Constants.expoConfig?.extra?.reportsCrashes) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase fails at import without its config files
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
    // Crashlytics has just installed its own handler, which would send messages whole.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => report(withoutMessage(error), isFatal));
}

export function reportCrash(error: Error): void {
    record?.(withoutMessage(error));
}
