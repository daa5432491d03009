import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { fontFiles } from '../constants/fonts';
import { watchConnection } from '../services/connection';
import { restoreSession } from '../services/session';
import { useSessionStore } from '../stores/session.store';

void SplashScreen.preventAutoHideAsync();

/** True once the first screen can be drawn. */
export function useStartup(): boolean {
    const [fontsLoaded, fontFailure] = useFonts(fontFiles);
    const isReady = useSessionStore((session) => session.isRestored) && (fontsLoaded || fontFailure !== null);
    useEffect(() => {
        watchConnection();
        void restoreSession();
    }, []);
    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);
    return isReady;
}
