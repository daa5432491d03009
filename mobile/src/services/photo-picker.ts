import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync
} from 'expo-image-picker';
import { limits } from '@contract/limits';
import { userStorage } from '../stores/user-storage';
import { newId } from '../utils/new-id';
import { keepPhoto } from './kept-photos';

export type PhotoSource = 'camera' | 'gallery';

const JPEG_QUALITY = 0.75;
const PICKING_FOR = 'pickingFor';

/** The chosen files, or null if the camera is not allowed. The system's gallery picker needs no permission. */
export async function choosePhotos(source: PhotoSource, most: number, place: string): Promise<string[] | null> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;
    // Drops photos that nobody came back for, which could otherwise reach another customer.
    await getPendingResultAsync();
    await userStorage.setItem(PICKING_FOR, place);
    const { assets } = await (source === 'camera'
        ? launchCameraAsync({ mediaTypes: 'images' })
        : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: most > 1, selectionLimit: most }));
    return (assets ?? []).map(({ uri }) => uri);
}

/** What was chosen for this place while Android had killed the app behind the picker. It is given once. */
export async function interruptedPhotos(place: string): Promise<string[]> {
    if ((await userStorage.getItem(PICKING_FOR)) !== place) return [];
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(({ uri }) => uri) : [];
}

/** Gives the kept photo's id. It measures the decoded image, since the picker's own size and type can be wrong. */
export async function shrinkAndKeep(uri: string): Promise<string> {
    const { longEdge } = limits.photo;
    const editing = ImageManipulator.manipulate(uri);
    const whole = await editing.renderAsync();
    const { width, height } = whole;
    const fitted =
        Math.max(width, height) > longEdge
            ? await editing.resize(width > height ? { width: longEdge } : { height: longEdge }).renderAsync()
            : whole;
    const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded camera photo takes tens of megabytes, which a cheap phone needs back before the next.
    for (const held of new Set([editing, whole, fitted])) held.release();
    const id = newId();
    await keepPhoto(id, saved.uri);
    return id;
}
