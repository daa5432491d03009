import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { limits } from '@contract/limits';
import { thumbnailOf } from '@contract/media';
import { radius, space, touchSize } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import type { DraftPhotos } from '../../hooks/useOfferDraft';
import { themedStyles } from '../../hooks/useTheme';
import type { DraftPhoto } from '../../stores/draft.store';
import { useUploadStore } from '../../stores/upload.store';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Photo } from '../common/Photo';
import { Tappable } from '../common/Tappable';
import { KeptPhoto } from './KeptPhoto';

function PhotoTile({ photo, place, photos }: { photo: DraftPhoto; place: number; photos: DraftPhotos }): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const upload = useUploadStore((uploads) => uploads[photo.id]);
    return (
        <View testID="offer-photo" style={styles.tile}>
            {photo.isKept ? (
                <KeptPhoto id={photo.id} style={styles.picture} />
            ) : (
                <Photo url={thumbnailOf(photo.url)} style={styles.picture} />
            )}
            {upload?.failure && (
                <Tappable
                    aria-label={t('offers.photos.retry', { place })}
                    onPress={() => photos.retry(photo)}
                    style={styles.failed}
                >
                    <Icon name="refresh" size={16} color="onBrand" />
                    <AppText size="caption" bold color="onBrand">
                        {t('common.retry')}
                    </AppText>
                </Tappable>
            )}
            {place === 1 && !upload && (
                <AppText size="caption" bold centered color="onBrand" style={styles.badge}>
                    {t('offers.photos.public')}
                </AppText>
            )}
            <Tappable
                aria-label={t('offers.photos.remove', { place })}
                onPress={() => photos.remove(photo)}
                style={styles.remove}
            >
                <View style={styles.cross}>
                    <Icon name="close" size={16} color="onBrand" />
                </View>
            </Tappable>
        </View>
    );
}

export function PhotosField({ photos }: { photos: DraftPhotos }): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const { list, picker } = photos;
    const failure = useUploadStore((uploads) => list.map(({ id }) => uploads[id]?.failure).find(Boolean));
    const adding = { compact: true, variant: 'secondary', busy: picker.isBusy, style: styles.add } as const;
    return (
        <Field
            label={t('offers.photos.label', { taken: list.length, most: limits.photosPerRecord })}
            hint={t('offers.photos.hint')}
            error={failure && `${t('offers.photos.failed')} ${failure}`}
        >
            {list.length > 0 && (
                <Row wrap style={styles.tiles}>
                    {list.map((photo, index) => (
                        <PhotoTile key={photo.id} photo={photo} place={index + 1} photos={photos} />
                    ))}
                </Row>
            )}
            {list.length < limits.photosPerRecord && (
                <Row>
                    <Button
                        {...adding}
                        icon="camera-outline"
                        label={t('offers.photos.camera')}
                        onPress={() => picker.run('camera')}
                    />
                    <Button
                        {...adding}
                        icon="images-outline"
                        label={t('offers.photos.gallery')}
                        onPress={() => picker.run('gallery')}
                    />
                </Row>
            )}
        </Field>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        tiles: { marginBottom: space.xs },
        // Room for Remove above Retry, each a whole touch target.
        tile: { width: 83, height: touchSize * 2, borderRadius: radius.control, overflow: 'hidden' },
        picture: { flex: 1 },
        badge: { position: 'absolute', start: 0, end: 0, bottom: 0, backgroundColor: palette.night },
        failed: {
            position: 'absolute',
            start: 0,
            end: 0,
            bottom: 0,
            minHeight: touchSize,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: palette.brand
        },
        remove: { position: 'absolute', top: 0, end: 0, width: touchSize, height: touchSize, alignItems: 'flex-end' },
        cross: { margin: space.xs, padding: space.xs, borderRadius: radius.chip, backgroundColor: palette.night },
        add: { flex: 1 }
    })
);
