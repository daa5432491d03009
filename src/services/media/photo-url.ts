const PREFIX = '/media/';

export function photoUrlOf(photoId: string): string {
    return PREFIX + photoId;
}

export function photoIdOf(photoUrl: string): string {
    return photoUrl.slice(PREFIX.length);
}
