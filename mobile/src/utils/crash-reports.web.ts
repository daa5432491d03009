// Crashlytics has no web version. The browser's console already shows each error.
export const startCrashReports = (): void => undefined;
export const reportCrash: (error: Error) => void = () => undefined;
