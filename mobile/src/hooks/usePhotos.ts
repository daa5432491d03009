import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { limits } from '@contract/limits';
import { keptPhotoUri } from '../services/kept-photos';
import { choosePhotos, interruptedPhotos, shrinkAndKeep, type PhotoSource } from '../services/photo-picker';
import { showToast } from '../stores/overlay.store';
import { useAction, type Action } from './useAction';
import { useLanguage } from './useLanguage';

export function useKeptPhotoUri(id: string): string | undefined {
    return useQuery({ queryKey: ['keptPhoto', id], queryFn: () => keptPhotoUri(id), networkMode: 'always', gcTime: 0 })
        .data;
}

interface PhotoPicking {
    /** Names the draft or thread that the photos are for. */
    place: string;
    room: number;
    /** Finishes before the camera opens, since Android may kill the app behind it. */
    before?: () => Promise<unknown>;
    onKept: (photoId: string) => void;
}

export function usePhotoPicker({ place, room, before, onKept }: PhotoPicking): Action<PhotoSource> {
    const { t } = useLanguage();
    const sayUnreadable = (): void => showToast({ text: t('offers.photos.unreadable'), tone: 'danger' });
    const keep = async (uris: string[]): Promise<void> => {
        if (uris.length > room) showToast({ text: t('offers.photos.tooMany', { most: limits.photosPerRecord }) });
        for (const uri of uris.slice(0, room)) await shrinkAndKeep(uri).then(onKept, sayUnreadable);
    };

    const recover = useEffectEvent((from: string) => interruptedPhotos(from).then(keep, sayUnreadable));
    useEffect(() => void recover(place), [place]);

    return useAction(async (source: PhotoSource) => {
        await before?.();
        const uris = await choosePhotos(source, room, place).catch(() => (sayUnreadable(), []));
        if (!uris) {
            const action = { label: t('offers.photos.settings'), onPress: () => void Linking.openSettings() };
            return showToast({ text: t('offers.photos.cameraRefused'), tone: 'danger', action });
        }
        await keep(uris);
    });
}
