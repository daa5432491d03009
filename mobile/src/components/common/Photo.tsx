import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { usePalette } from '../../hooks/useTheme';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
    /** A `/media/…` path, or a file on the phone. */
    url: string;
    /** Leave it out where the photo only decorates the text beside it. */
    label?: string;
}

export function Photo({ url, label = '', style, contentFit = 'cover' }: PhotoProps): ReactNode {
    const ground = { backgroundColor: usePalette().surfaceMuted };
    // The key keeps a recycled card from showing the last one's photo while its own loads.
    return (
        <Image
            key={url}
            source={usePhotoSource(url)}
            accessibilityLabel={label}
            contentFit={contentFit}
            style={[ground, style]}
        />
    );
}
