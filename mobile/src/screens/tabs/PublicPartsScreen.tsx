import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@contract/theme';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { PagedList } from '../../components/common/PagedList';
import { TabScreen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { ListingCard } from '../../components/listing/ListingCard';
import { ListingChips } from '../../components/listing/ListingChips';
import { ResultsSummary } from '../../components/listing/ResultsSummary';
import { useLanguage } from '../../hooks/useLanguage';
import { useListingSearch, type ListingFilters, type MarkedListing } from '../../hooks/useListings';
import { useSettled } from '../../hooks/useSettled';
import type { TabRoutes } from '../../navigation/routes';

export function PublicPartsScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'PublicParts'>): ReactNode {
    const { t } = useLanguage();
    const list = useRef<FlashListRef<MarkedListing>>(null);
    const [typed, setTyped] = useState('');
    const [chosen, setChosen] = useState<ListingFilters>({});
    const q = useSettled(typed.trim()) || undefined;
    const filters = useMemo(() => ({ ...chosen, q }), [chosen, q]);
    const { query, listings, refresh } = useListingSearch(filters);

    // Coming to the tab reads it afresh. Coming back from a listing keeps his place.
    const onTabPress = useEffectEvent(() => void refresh());
    useEffect(() => navigation.addListener('tabPress', () => onTabPress()), [navigation]);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);
    useScrollToTop(list);

    const showAll = (): void => {
        setTyped('');
        setChosen({});
    };
    const empty = Object.values(filters).some(Boolean) ? (
        <EmptyState icon="search-outline" title={t('listings.noMatch')} hint={t('listings.noMatchHint')}>
            <Button variant="secondary" label={t('listings.showAll')} onPress={showAll} />
        </EmptyState>
    ) : (
        <EmptyState icon="storefront-outline" title={t('listings.empty')} hint={t('listings.emptyHint')} />
    );
    return (
        <TabScreen title={t('common.tabs.listings')} syncedAt={query.dataUpdatedAt}>
            <Column gap="xs" style={styles.controls}>
                <SearchBox label={t('listings.search')} value={typed} onChange={setTyped} />
                <ListingChips filters={chosen} onChange={(change) => setChosen({ ...chosen, ...change })} />
            </Column>
            <PagedList
                ref={list}
                query={query}
                items={listings}
                empty={empty}
                onRefresh={refresh}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={<ResultsSummary pages={query.data?.pages ?? []} />}
                renderItem={(listing) => <ListingCard listing={listing} />}
            />
        </TabScreen>
    );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.md } });
