import type { ReactNode } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { RequestCard } from '../components/feed/RequestCard';
import { useFeedQuery } from '../hooks/useFeedQuery';
import { useLanguage } from '../hooks/useLanguage';
import { useNow } from '../hooks/useNow';
import { useUnsentSkips } from '../stores/feed.store';
import { cardsOf } from '../utils/feed-pages';

export function SkippedRequestsScreen(): ReactNode {
    const { t } = useLanguage();
    const now = useNow();
    const query = useFeedQuery({ skipped: true });
    const wishes = useUnsentSkips((skips) => skips.wishes);
    return (
        <Screen title={t('feed.skipped')} syncedAt={query.dataUpdatedAt}>
            <PagedList
                query={query}
                items={cardsOf(query.data).filter(({ id, skipped = true }) => wishes[id] ?? skipped)}
                renderItem={(card) => <RequestCard isSkipped card={card} now={now} />}
                empty={<EmptyState icon="eye-off-outline" title={t('feed.noSkips')} hint={t('feed.noSkipsHint')} />}
            />
        </Screen>
    );
}
