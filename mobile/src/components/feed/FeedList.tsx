import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, touchSize } from '@contract/theme';
import { useAction } from '../../hooks/useAction';
import type { Feed } from '../../hooks/useFeed';
import { useLanguage } from '../../hooks/useLanguage';
import { useLastVisit } from '../../hooks/useLastVisit';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/useTheme';
import type { FeedCard, FeedFilters } from '../../utils/feed-pages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { PagedList } from '../common/PagedList';
import { RequestCard } from './RequestCard';

function LastVisitLine(): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    return (
        <Row style={styles.visit}>
            <View style={styles.rule} />
            <Icon name="arrow-up" size={14} />
            <AppText size="caption" bold color="textSecondary">
                {t('feed.sinceLastVisit')}
            </AppText>
            <View style={styles.rule} />
        </Row>
    );
}

export function FeedList({
    feed,
    filters,
    empty
}: {
    feed: Feed;
    filters: FeedFilters;
    empty: ReactElement;
}): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const now = useNow();
    const list = useRef<FlashListRef<FeedCard>>(null);
    const { query, cards, waiting, hasGap } = feed;
    const seenBefore = useLastVisit(filters.q ? undefined : cards[0]?.createdAt);
    const firstSeen = seenBefore ? cards.findIndex(({ createdAt }) => createdAt <= seenBefore) : -1;
    useScrollToTop(list);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

    // A request that opened again keeps its old place, so the button leads to wherever the first one is.
    const [soughtId, setSoughtId] = useState<string>();
    const sought = soughtId ? cards.findIndex(({ id }) => id === soughtId) : -1;
    useEffect(() => {
        if (sought < 0) return;
        if (sought === 0 || hasGap) list.current?.scrollToOffset({ offset: 0, animated: false });
        else void list.current?.scrollToIndex({ index: sought });
        setSoughtId(undefined);
    }, [sought, hasGap]);
    const showWaiting = useAction(() => {
        setSoughtId(waiting[0]?.id);
        return feed.showWaiting();
    });

    return (
        <View style={styles.list} onTouchStart={feed.holdStill} onPointerDown={feed.holdStill}>
            <PagedList
                ref={list}
                query={query}
                items={cards}
                empty={empty}
                onRefresh={feed.refresh}
                onScrollBeginDrag={feed.holdStill}
                contentContainerStyle={styles.content}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={(card, index) => (
                    <>
                        {index === firstSeen && index > 0 && <LastVisitLine />}
                        <RequestCard card={card} now={now} />
                    </>
                )}
            />
            <View aria-live="polite" style={styles.floating}>
                {waiting.length > 0 && (
                    <Button
                        compact
                        icon="arrow-up"
                        label={t(hasGap ? 'feed.manyNew' : 'feed.new', { count: waiting.length })}
                        busy={showWaiting.isBusy}
                        onPress={() => showWaiting.run()}
                        style={styles.news}
                    />
                )}
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        list: { flex: 1 },
        visit: { paddingBottom: 12 },
        rule: { flex: 1, height: 1, backgroundColor: palette.gold },
        content: { paddingBottom: touchSize + space.lg },
        // At the foot it is under his thumb, and never hides the name of the first part.
        floating: { position: 'absolute', bottom: 12, alignSelf: 'center' },
        news: {
            paddingHorizontal: space.lg,
            borderRadius: space.lg,
            borderWidth: 1,
            borderColor: palette.gold,
            boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)'
        }
    })
);
