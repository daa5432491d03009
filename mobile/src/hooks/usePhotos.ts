import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { limits } from '@contract/limits';
import { keptPhotoUri } from '../services/kept-photos';
import { choosePhotos, shrinkAndKeep, type PhotoSource } from '../services/photo-picker';
import { showToast } from '../stores/overlay.store';
import { useAction, type Action } from './useAction';
import { useLanguage } from './useLanguage';

export function useKeptPhotoUri(id: string): string | undefined {
    return useQuery({ queryKey: ['keptPhoto', id], queryFn: () => keptPhotoUri(id), networkMode: 'always', gcTime: 0 })
        .data;
}

interface PhotoPicking {
    room: number;
    /** Finishes before the camera opens, since Android may kill the app behind it. */
    before?: () => Promise<unknown>;
    onKept: (photoId: string) => void;
}

export function usePhotoPicker({ room, before, onKept }: PhotoPicking): Action<PhotoSource> {
    const { t } = useLanguage();
    const sayUnreadable = (): void => showToast({ text: t('offers.photos.unreadable'), tone: 'danger' });
    return useAction(async (source: PhotoSource) => {
        await before?.();
        const uris = await choosePhotos(source, room).catch(() => (sayUnreadable(), []));
        if (!uris) {
            const action = { label: t('offers.photos.settings'), onPress: () => void Linking.openSettings() };
            return showToast({ text: t('offers.photos.cameraRefused'), tone: 'danger', action });
        }
        if (uris.length > room) showToast({ text: t('offers.photos.tooMany', { most: limits.photosPerRecord }) });
        for (const uri of uris.slice(0, room)) await shrinkAndKeep(uri).then(onKept, sayUnreadable);
    });
}
