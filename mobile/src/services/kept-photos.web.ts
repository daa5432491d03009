// A blob address dies with the page, and localStorage is too small for photos.
const CACHE = 'kept-photos';

const keyOf = (id: string): string => `/${CACHE}/${id}`;
const addresses = new Map<string, string>();

export async function keepPhoto(id: string, uri: string): Promise<void> {
    const bytes = await (await fetch(uri)).blob();
    await (await caches.open(CACHE)).put(keyOf(id), new Response(bytes));
    addresses.set(id, uri);
}

export async function keptPhotoPart(id: string): Promise<Blob> {
    const kept = await caches.match(keyOf(id), { cacheName: CACHE });
    if (!kept) throw new Error('The browser no longer holds this photo');
    return kept.blob();
}

export async function keptPhotoUri(id: string): Promise<string> {
    const address = addresses.get(id) ?? URL.createObjectURL(await keptPhotoPart(id));
    addresses.set(id, address);
    return address;
}

export async function dropKeptPhoto(id: string): Promise<void> {
    URL.revokeObjectURL(addresses.get(id) ?? '');
    addresses.delete(id);
    await (await caches.open(CACHE)).delete(keyOf(id));
}

export async function eraseKeptPhotos(): Promise<void> {
    await Promise.all([...addresses.keys()].map(dropKeptPhoto));
    await caches.delete(CACHE);
}
