import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { thumbnailOf } from '@contract/media';
import { radius } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Photo } from './Photo';
import { Tappable } from './Tappable';
import { Zoomable } from './Zoomable';

interface PhotoViewerProps {
    urls: string[];
    first?: number;
    onClose: () => void;
}

export function PhotoViewer({ urls, first = 0, onClose }: PhotoViewerProps): ReactNode {
    const { t } = useLanguage();
    const { top, bottom } = useSafeAreaInsets();
    const [index, setIndex] = useState(first);
    const label = t('common.photo', { place: index + 1, total: urls.length });
    return (
        <Overlay label={label} onClose={onClose} place="center">
            <View
                style={[styles.viewer, { backgroundColor: usePalette().night, paddingTop: top, paddingBottom: bottom }]}
            >
                <IconButton icon="close" color="onBrand" label={t('common.close')} onPress={onClose} />
                <Zoomable key={index}>
                    <Photo url={urls[index] ?? ''} label={label} contentFit="contain" style={styles.full} />
                </Zoomable>
                {urls.length > 1 && (
                    <Row gap="lg" style={styles.pager}>
                        <IconButton
                            icon="chevron-back"
                            color="onBrand"
                            label={t('common.previousPhoto')}
                            disabled={index === 0}
                            onPress={() => setIndex(index - 1)}
                        />
                        <AppText color="onBrand">{label}</AppText>
                        <IconButton
                            icon="chevron-forward"
                            color="onBrand"
                            label={t('common.nextPhoto')}
                            disabled={index === urls.length - 1}
                            onPress={() => setIndex(index + 1)}
                        />
                    </Row>
                )}
            </View>
        </Overlay>
    );
}

/** Thumbnails of photos on the server, each opening full screen. */
export function PhotoRow({ urls, size = 72 }: { urls: string[]; size?: number }): ReactNode {
    const { t } = useLanguage();
    const [opened, setOpened] = useState<number | null>(null);
    if (urls.length === 0) return null;
    return (
        <Row wrap>
            {urls.map((url, index) => (
                <Tappable
                    key={url}
                    aria-label={t('common.photo', { place: index + 1, total: urls.length })}
                    onPress={() => setOpened(index)}
                >
                    <Photo url={thumbnailOf(url)} style={{ width: size, height: size, borderRadius: radius.control }} />
                </Tappable>
            ))}
            {opened !== null && <PhotoViewer urls={urls} first={opened} onClose={() => setOpened(null)} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1 },
    full: { flex: 1, backgroundColor: 'transparent' },
    pager: { justifyContent: 'center' }
});
