import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which a full phone empties. Photos go by id, since iOS moves the app's folder at each update.
const folder = (): Directory => new Directory(Paths.document, 'kept-photos');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

export async function keepPhoto(id: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
}

export async function keptPhotoUri(id: string): Promise<string> {
    return fileOf(id).uri;
}

/** React Native's FormData streams a part described so from the disk. */
export async function keptPhotoPart(id: string): Promise<Blob> {
    return { uri: fileOf(id).uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export async function dropKeptPhoto(id: string): Promise<void> {
    if (fileOf(id).exists) fileOf(id).delete();
}

export async function eraseKeptPhotos(): Promise<void> {
    if (folder().exists) folder().delete();
}
