import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '@contract/format';
import type { Offer } from '@contract/records/offer';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Field } from '../components/common/Field';
import { Row } from '../components/common/Layout';
import { Awaiting } from '../components/common/Loaded';
import { Notice } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { ScrollBody } from '../components/common/ScrollBody';
import { RequestHero } from '../components/feed/RequestHero';
import { RequestParticulars } from '../components/feed/RequestParticulars';
import { TermPills } from '../components/offer/OfferPills';
import { ShopStatusNotice } from '../components/shop/ShopStatusNotice';
import { useShop } from '../hooks/useAccount';
import { useLanguage } from '../hooks/useLanguage';
import { useNow } from '../hooks/useNow';
import { useOpenThread } from '../hooks/useOpenThread';
import { useKnownCard, useRequest } from '../hooks/useRequest';
import { useSkipping } from '../hooks/useSkipping';
import type { ScreenProps } from '../navigation/routes';
import { useUnsentSkips } from '../stores/feed.store';
import { isApiError } from '../utils/api-error';
import { isOpen } from '../utils/feed-pages';

function MyOfferCard({ offer, onPress }: { offer: Offer; onPress: () => void }): ReactNode {
    const { t, language } = useLanguage();
    return (
        <Card onPress={onPress}>
            <Field label={t(offer.status === 'accepted' ? 'feed.accepted' : 'feed.myOffer')}>
                <AppText size="title" bold color="brandText">
                    {formatPrice(offer.price, language)}
                </AppText>
            </Field>
            <Row wrap gap="xs">
                <TermPills {...offer} />
            </Row>
        </Card>
    );
}

export function RequestDetailScreen({ route, navigation }: ScreenProps<'RequestDetail'>): ReactNode {
    const { requestId } = route.params;
    const { t } = useLanguage();
    const now = useNow();
    const status = useShop()?.status;
    const query = useRequest(requestId, status === 'approved');
    const card = useKnownCard(requestId);
    const thread = useOpenThread();
    const { skip, restore } = useSkipping();
    const wish = useUnsentSkips(({ wishes }) => wishes[requestId]);
    const detail = query.data;
    const request = detail ?? card;
    const isRefused = isApiError(query.error, 'request_unavailable', 'not_found');
    const title = t('feed.request');

    if (status && status !== 'approved') {
        return (
            <Screen title={title}>
                <ShopStatusNotice status={status} />
            </Screen>
        );
    }
    if (!request) {
        const gone = <EmptyState icon="lock-closed-outline" title={t('feed.taken')} hint={t('feed.endedHint')} />;
        return <Screen title={title}>{isRefused ? gone : <Awaiting query={query} />}</Screen>;
    }

    const hasEnded = isRefused || !isOpen(request, now);
    const offer = detail?.myOffer;
    const isSkipped = wish ?? detail?.skipped ?? false;
    const skipAndLeave = (): void => {
        skip(request);
        navigation.goBack();
    };
    const skipButton = isSkipped ? (
        <Button compact variant="plain" label={t('feed.restore')} onPress={() => restore(request)} />
    ) : (
        !request.myOffer && <Button compact variant="quiet" label={t('feed.skip')} onPress={skipAndLeave} />
    );
    const footer = (
        <Row wrap>
            <Button
                variant="secondary"
                label={t('feed.message')}
                busy={thread.isBusy}
                onPress={() => thread.run(requestId)}
                style={styles.action}
            />
            <Button
                label={t(request.myOffer ? 'feed.editPrice' : 'feed.addPrice')}
                onPress={() => navigation.navigate('OfferForm', { requestId, offerId: request.myOffer?.id })}
                style={styles.action}
            />
        </Row>
    );
    return (
        <Screen title={title} actions={!hasEnded && skipButton} syncedAt={query.dataUpdatedAt}>
            <ScrollBody footer={hasEnded ? undefined : footer}>
                {hasEnded && offer?.status !== 'accepted' && (
                    <Notice tone="warning" icon="lock-closed-outline" text={t('feed.ended')} />
                )}
                <RequestHero request={request} now={now} />
                {offer && (
                    <MyOfferCard
                        offer={offer}
                        onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
                    />
                )}
                {detail ? <RequestParticulars request={detail} now={now} /> : !isRefused && <Awaiting query={query} />}
            </ScrollBody>
        </Screen>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
