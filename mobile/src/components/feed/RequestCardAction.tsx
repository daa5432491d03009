import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '@contract/format';
import { unbroken } from '@contract/text';
import { touchSize } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useSkipping } from '../../hooks/useSkipping';
import { isOpen, type FeedCard } from '../../utils/feed-pages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

interface ActionProps {
    card: FeedCard;
    now: number;
    isSkipped: boolean;
    guard: (press: () => void) => () => void;
}

/** The foot of a card. It has one height in every state, so that a change moves nothing under it. */
export function RequestCardAction({ card, now, isSkipped, guard }: ActionProps): ReactNode {
    const { t, language } = useLanguage();
    const navigation = useNavigation();
    const { skip, restore } = useSkipping();
    const { id: requestId, myOffer } = card;
    const price = guard(() => navigation.navigate('OfferForm', { requestId, offerId: myOffer?.id }));

    if (myOffer?.status === 'accepted') {
        const open = (): void => navigation.navigate('OfferDetail', { offerId: myOffer.id });
        return (
            <Row>
                <Icon name="checkmark-circle" color="success" />
                <AppText size="small" bold color="success" style={styles.wide}>
                    {t('feed.accepted')}
                </AppText>
                <Button compact variant="plain" label={t('common.open')} onPress={open} />
            </Row>
        );
    }
    if (!isOpen(card, now)) {
        return (
            <Row style={styles.foot}>
                <Icon name="lock-closed-outline" color="textMuted" />
                <AppText size="small" bold color="textMuted" style={styles.wide}>
                    {t(Date.parse(card.expiresAt) > now ? 'feed.taken' : 'feed.expired')}
                </AppText>
            </Row>
        );
    }
    if (isSkipped) {
        const label = t('feed.restore');
        return (
            <Button compact variant="secondary" icon="arrow-undo-outline" label={label} onPress={() => restore(card)} />
        );
    }
    if (myOffer) {
        return (
            <Row>
                <Icon name="checkmark-circle" color="success" />
                <AppText size="small" bold color="textSecondary" style={styles.wide}>
                    {t('feed.myPrice', { price: unbroken(formatPrice(myOffer.price, language)) })}
                </AppText>
                <Button compact variant="plain" icon="create-outline" label={t('feed.edit')} onPress={price} />
            </Row>
        );
    }
    return (
        <Row>
            <Button
                compact
                variant="quiet"
                label={t('feed.skip')}
                onPress={guard(() => skip(card))}
                style={styles.yielding}
            />
            <Button compact icon="pricetag-outline" label={t('feed.addPrice')} onPress={price} style={styles.main} />
        </Row>
    );
}

const styles = StyleSheet.create({
    foot: { minHeight: touchSize },
    wide: { flex: 1 },
    main: { flexGrow: 1 },
    yielding: { flexShrink: 1 }
});
