/** Fixed when the app is built. The build and the API client both refuse one that is not HTTPS. */
export const serverUrl: string = String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://localhost:8443').replace(
    /\/+$/,
    ''
);
