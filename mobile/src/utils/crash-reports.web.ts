/** Crashlytics has no web version. React has already put the error in the browser's console. */
export const reportCrash: (error: Error) => Promise<void> = () => Promise.resolve();
