import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { usePalette } from '../../hooks/useTheme';
import { describeError } from '../../utils/api-error';
import { Button } from './Button';
import { listKeyboardMode } from './keyboard';
import { Awaiting, SkeletonCards } from './Loaded';
import { Notice } from './Pill';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> {
    ref?: Ref<FlashListRef<Item>>;
    query: UseInfiniteQueryResult<unknown>;
    items: Item[];
    renderItem: (item: Item, index: number) => ReactElement;
    empty: ReactElement;
    /** What pulling down does, if more than a refetch. */
    onRefresh?: () => Promise<unknown>;
}

/** An endless list of cards, with its loading, empty, failed and pull-to-refresh states. */
export function PagedList<Item extends { id: string }>({
    query,
    items,
    renderItem,
    empty,
    onRefresh = query.refetch,
    ...props
}: PagedListProps<Item>): ReactNode {
    const { t } = useLanguage();
    const { brandText } = usePalette();
    const [isPulled, setPulled] = useState(false);
    const refresh = (): void => {
        setPulled(true);
        void onRefresh().finally(() => setPulled(false));
    };
    const loadMore = (): void => {
        if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage();
    };
    const failure = query.data !== undefined && query.error && !query.isFetching && !query.isPaused && (
        <View style={styles.item}>
            <Notice tone="danger" text={describeError(query.error)}>
                <Button
                    compact
                    variant="plain"
                    label={t('common.retry')}
                    onPress={() => void (query.isFetchNextPageError ? query.fetchNextPage() : onRefresh())}
                />
            </Notice>
        </View>
    );
    return (
        <>
            {failure}
            <FlashList
                data={items}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
                ListEmptyComponent={query.data === undefined ? <Awaiting query={query} /> : empty}
                ListFooterComponent={query.isFetchingNextPage ? <SkeletonCards count={1} /> : null}
                onEndReached={loadMore}
                onEndReachedThreshold={1.5}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={listKeyboardMode}
                contentContainerStyle={styles.content}
                refreshControl={
                    <RefreshControl
                        refreshing={isPulled && !query.isPaused}
                        onRefresh={refresh}
                        tintColor={brandText}
                        colors={[brandText]}
                    />
                }
                {...props}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: space.md },
    item: { paddingHorizontal: space.md, paddingVertical: 6 }
});
