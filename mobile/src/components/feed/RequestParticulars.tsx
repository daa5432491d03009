import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { cityLabel } from '@contract/cities';
import type { RequestDetail } from '@contract/records/request';
import { isolateLeftToRight } from '@contract/text';
import { useLanguage } from '../../hooks/useLanguage';
import { showToast } from '../../stores/overlay.store';
import { formatMoment } from '../../utils/time';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { FactRow } from '../common/FactRow';
import { Field } from '../common/Field';
import { Column, Row } from '../common/Layout';
import { PhotoRow } from '../common/PhotoViewer';

function VinCard({ vin }: { vin: string }): ReactNode {
    const { t } = useLanguage();
    const copy = async (): Promise<void> => {
        if (await setStringAsync(vin)) showToast({ text: t('feed.vinCopied'), tone: 'success' });
    };
    return (
        <Card>
            <Row gap="xs">
                <Column grow>
                    <Field label={t('feed.vin')}>
                        <AppText selectable style={styles.vin}>
                            {isolateLeftToRight(vin)}
                        </AppText>
                    </Field>
                </Column>
                <IconButton
                    icon="copy-outline"
                    color="brandText"
                    label={t('feed.copyVin')}
                    onPress={() => void copy()}
                />
            </Row>
        </Card>
    );
}

/** What the customer gave beyond the card. */
export function RequestParticulars({ request, now }: { request: RequestDetail; now: number }): ReactNode {
    const { t, language } = useLanguage();
    const { photoUrls, description, vin, customerName } = request;
    return (
        <>
            <PhotoRow urls={photoUrls} size={photoUrls.length > 2 ? 80 : 136} />
            {description && (
                <Card>
                    <Field label={t('feed.description')}>
                        <AppText selectable>{description}</AppText>
                    </Field>
                </Card>
            )}
            {vin && <VinCard vin={vin} />}
            <Card>
                {customerName !== '' && <FactRow label={t('feed.customer')} value={customerName} />}
                <FactRow label={t('common.city')} value={cityLabel(request.city, language)} />
                <FactRow label={t('feed.posted')} value={formatMoment(request.createdAt, now)} />
                <FactRow label={t('feed.expires')} value={formatMoment(request.expiresAt, now)} />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({ vin: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) } });
