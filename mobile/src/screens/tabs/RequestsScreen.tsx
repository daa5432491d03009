import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Merchant } from '@contract/records/account';
import { space } from '@contract/theme';
import { Button, IconButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { TabScreen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { FeedChips } from '../../components/feed/FeedChips';
import { FeedList } from '../../components/feed/FeedList';
import { FeedMenu } from '../../components/feed/FeedMenu';
import { ShopStatusNotice } from '../../components/shop/ShopStatusNotice';
import { useShop } from '../../hooks/useAccount';
import { useFeed } from '../../hooks/useFeed';
import { useLanguage } from '../../hooks/useLanguage';
import { useSettled } from '../../hooks/useSettled';
import { noFeedChoices, useFeedChoices } from '../../stores/feed.store';
import type { FeedFilters } from '../../utils/feed-pages';

/** A remembered filter whose chip is gone would hide requests with no way to switch it off. */
function useFilters({ brandIds, halves }: Merchant, q: string): FeedFilters {
    const choices = useFeedChoices();
    const brandId = brandIds.length > 1 ? brandIds.find((id) => id === choices.brandId) : undefined;
    const onlyHalves = (choices.halves && halves.length > 0) || undefined;
    const unpriced = choices.unpriced || undefined;
    return useMemo(
        () => ({ brandId, unpriced, halves: onlyHalves, q: q || undefined }),
        [brandId, unpriced, onlyHalves, q]
    );
}

function OpenFeed({ shop }: { shop: Merchant }): ReactNode {
    const { t } = useLanguage();
    const navigation = useNavigation();
    // Null while the search box is put away, which leaves its room to the cards.
    const [typed, setTyped] = useState<string | null>(null);
    const filters = useFilters(shop, useSettled(typed?.trim() ?? '', 350));
    const feed = useFeed(filters);
    const showAll = (): void => {
        setTyped(null);
        useFeedChoices.setState(noFeedChoices);
    };
    const empty = Object.values(filters).some(Boolean) ? (
        <EmptyState icon="search-outline" title={t('feed.noMatch')} hint={t('feed.noMatchHint')}>
            <Button variant="secondary" label={t('feed.showAll')} onPress={showAll} />
        </EmptyState>
    ) : (
        <EmptyState icon="file-tray-outline" title={t('feed.empty')} hint={t('feed.emptyHint')}>
            <Button variant="secondary" label={t('feed.editBrands')} onPress={() => navigation.navigate('EditShop')} />
        </EmptyState>
    );
    const actions = (
        <>
            <IconButton
                icon={typed === null ? 'search-outline' : 'close'}
                label={t(typed === null ? 'common.search' : 'feed.closeSearch')}
                onPress={() => setTyped(typed === null ? '' : null)}
            />
            <FeedMenu />
        </>
    );
    return (
        <TabScreen title={t('common.tabs.requests')} actions={actions} syncedAt={feed.query.dataUpdatedAt}>
            <Column gap="xs" style={styles.controls}>
                {typed !== null && <SearchBox autoFocus label={t('feed.search')} value={typed} onChange={setTyped} />}
                <FeedChips shop={shop} filters={filters} />
            </Column>
            <FeedList feed={feed} filters={filters} empty={empty} />
        </TabScreen>
    );
}

export function RequestsScreen(): ReactNode {
    const { t } = useLanguage();
    const shop = useShop();
    if (!shop) return null;
    if (shop.status === 'approved') return <OpenFeed shop={shop} />;
    return (
        <TabScreen title={t('common.tabs.requests')}>
            <ShopStatusNotice status={shop.status} />
        </TabScreen>
    );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.md } });
