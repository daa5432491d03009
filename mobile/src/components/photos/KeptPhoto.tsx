import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useKeptPhotoUri } from '../../hooks/usePhotos';
import { themedStyles } from '../../hooks/useTheme';
import { useUploadStore } from '../../stores/upload.store';
import { AppText } from '../common/AppText';
import { Photo } from '../common/Photo';

/** A photo that is still on the phone, with the progress of its upload. */
export function KeptPhoto({ id, style }: { id: string; style: StyleProp<ViewStyle> }): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const uri = useKeptPhotoUri(id);
    const progress = useUploadStore((uploads) => uploads[id]?.progress);
    const percent = Math.round((progress ?? 0) * 100);
    return (
        <View style={[styles.frame, style]}>
            {uri && <Photo url={uri} style={styles.photo} />}
            {progress !== undefined && (
                <View
                    role="progressbar"
                    aria-label={t('offers.photos.uploading')}
                    aria-valuenow={percent}
                    style={styles.band}
                >
                    <AppText size="caption" bold centered color="onBrand">{`${percent}%`}</AppText>
                    <View style={[styles.bar, { width: `${percent}%` }]} />
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        frame: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: palette.surfaceMuted },
        photo: { flex: 1 },
        band: { position: 'absolute', start: 0, end: 0, bottom: 0, backgroundColor: palette.night },
        bar: { height: space.xs, backgroundColor: palette.gold }
    })
);
