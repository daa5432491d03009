import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { usePalette } from '../../hooks/useTheme';
import { describeError } from '../../utils/api-error';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

type Progress = Pick<UseQueryResult, 'isPaused' | 'isFetching' | 'error'> & { refetch: () => Promise<unknown> };

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
    const { t } = useLanguage();
    const bar = { height: space.md, borderRadius: radius.chip, backgroundColor: usePalette().surfaceMuted };
    return (
        <Column role="progressbar" aria-label={t('common.loading')} gap="md" style={{ padding: space.md }}>
            {Array.from({ length: count }, (_, place) => (
                <Card key={place} style={{ gap: space.md }}>
                    {(['55%', '85%', '40%'] as const).map((width) => (
                        <View key={width} style={[bar, { width }]} />
                    ))}
                </Card>
            ))}
        </Column>
    );
}

/** What shows in place of data that has not come: offline, failed with Retry, or still loading. */
export function Awaiting({ query }: { query: Progress }): ReactNode {
    const { t } = useLanguage();
    if (query.isPaused)
        return <EmptyState icon="cloud-offline-outline" title={t('common.offline')} hint={t('common.offlineHint')} />;
    if (!query.error || query.isFetching) return <SkeletonCards />;
    return (
        <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} hint={describeError(query.error)}>
            <Button label={t('common.retry')} icon="refresh" onPress={() => void query.refetch()} />
        </EmptyState>
    );
}

/** Cached data outranks a failed refetch. */
export function Loaded<Data>({
    query,
    children
}: {
    query: UseQueryResult<Data>;
    children: (data: Data) => ReactNode;
}): ReactNode {
    return query.data === undefined ? <Awaiting query={query} /> : children(query.data);
}
