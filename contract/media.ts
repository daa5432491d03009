/** Photo addresses are relative, so that they hold on any host and can never point at another origin. */
export const mediaUrlPattern = /^\/media\/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function thumbnailOf(photoUrl: string): string {
    return `${photoUrl}/thumbnail`;
}

export interface UploadedPhoto {
    url: string;
    thumbnailUrl: string;
}
