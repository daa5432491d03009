import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { addressOf } from '../services/server-address';
import { useSessionStore } from '../stores/session.store';

const ON_THIS_PHONE = /^(?:file|content|blob|data):/;

/** Only a file on the phone or a photo on our own server is ever loaded. */
export function usePhotoSource(url: string): ImageSource | null {
    const token = useSessionStore((session) => session.accessToken);
    return useMemo(() => {
        if (ON_THIS_PHONE.test(url)) return { uri: url };
        if (!url.startsWith('/media/')) return null;
        return { uri: addressOf(url), cacheKey: url, headers: { Authorization: `Bearer ${token ?? ''}` } };
    }, [url, token]);
}
