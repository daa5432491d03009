import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@contract/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Photo } from './Photo';

interface PartThumbnailProps {
    url: string | null | undefined;
    brandId: string;
    size?: number;
}

/** The photo over the brand's monogram, which shows where there is none or it has not loaded. */
export function PartThumbnail({ url, brandId, size = 64 }: PartThumbnailProps): ReactNode {
    const { brandTint } = usePalette();
    const box = { width: size, height: size, borderRadius: radius.control };
    return (
        <View aria-hidden style={[box, { alignItems: 'center', justifyContent: 'center', backgroundColor: brandTint }]}>
            <AppText bold centered color="brandText" allowFontScaling={false}>
                {brandId.slice(0, 3).toUpperCase()}
            </AppText>
            {url && <Photo url={url} style={[StyleSheet.absoluteFill, box, { backgroundColor: 'transparent' }]} />}
        </View>
    );
}
