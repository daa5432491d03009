import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import type { OfferStatus } from '@contract/records/offer';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { TabScreen } from '../../components/common/Screen';
import { OfferCard } from '../../components/offer/OfferCard';
import { StatusChips } from '../../components/offer/StatusChips';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useMyOffers, useOfferCounts } from '../../hooks/useOffers';

export function MyOffersScreen(): ReactNode {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const now = useNow();
    const [status, setStatus] = useState<OfferStatus>();
    const offers = useMyOffers(status);
    const { data: counts, refetch: recount } = useOfferCounts();
    const { refetch } = offers;
    const refresh = useCallback(
        () => Promise.all([refetch({ cancelRefetch: false }), recount({ cancelRefetch: false })]),
        [refetch, recount]
    );
    // No event tells of an expiry.
    useFocusEffect(useCallback(() => void refresh(), [refresh]));

    const empty = status ? (
        <EmptyState icon="pricetags-outline" title={t('offers.noneInGroup')}>
            <Button variant="secondary" label={t('offers.showAll')} onPress={() => setStatus(undefined)} />
        </EmptyState>
    ) : (
        <EmptyState icon="pricetags-outline" title={t('offers.none')} hint={t('offers.noneHint')}>
            <Button
                label={t('offers.seeRequests')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Requests' })}
            />
        </EmptyState>
    );
    return (
        <TabScreen title={t('common.tabs.offers')} syncedAt={offers.dataUpdatedAt}>
            <PagedList
                key={status}
                query={offers}
                items={offers.data ?? []}
                extraData={now}
                renderItem={(offer) => <OfferCard offer={offer} now={now} />}
                empty={empty}
                ListHeaderComponent={counts && <StatusChips counts={counts} chosen={status} onChoose={setStatus} />}
                onRefresh={refresh}
                maintainVisibleContentPosition={{ disabled: true }}
            />
        </TabScreen>
    );
}
