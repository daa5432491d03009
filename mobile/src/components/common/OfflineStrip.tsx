import type { ReactNode } from 'react';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useOnline } from '../../hooks/useOnline';
import { usePalette } from '../../hooks/useTheme';
import { formatMoment } from '../../utils/time';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineStrip({ syncedAt }: { syncedAt?: number }): ReactNode {
    const { t } = useLanguage();
    const { night } = usePalette();
    if (useOnline()) return null;
    return (
        <Row role="status" style={{ backgroundColor: night, paddingHorizontal: space.md, paddingVertical: space.sm }}>
            <Icon name="cloud-offline-outline" size={16} color="gold" />
            <AppText size="small" color="onBrand" style={{ flex: 1 }}>
                {syncedAt
                    ? t('common.offlineSince', { moment: formatMoment(syncedAt, Date.now()) })
                    : t('common.offline')}
            </AppText>
        </Row>
    );
}
