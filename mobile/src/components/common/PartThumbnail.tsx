import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@contract/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Photo } from './Photo';

interface PartThumbnailProps {
    url: string | null | undefined;
    brandId: string;
    size?: number;
}

/** The photo, or the brand's monogram where there is none. */
export function PartThumbnail({ url, brandId, size = 64 }: PartThumbnailProps): ReactNode {
    const { brandTint } = usePalette();
    const box = { width: size, height: size, borderRadius: radius.control };
    if (url) return <Photo url={url} style={box} />;
    return (
        <View aria-hidden style={[box, { alignItems: 'center', justifyContent: 'center', backgroundColor: brandTint }]}>
            <AppText bold centered color="brandText" allowFontScaling={false}>
                {brandId.slice(0, 3).toUpperCase()}
            </AppText>
        </View>
    );
}
