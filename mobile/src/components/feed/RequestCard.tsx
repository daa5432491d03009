import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius, space } from '@contract/theme';
import { useCarName } from '../../hooks/useBrands';
import { useLanguage } from '../../hooks/useLanguage';
import { useSkipping } from '../../hooks/useSkipping';
import { useSwipeAway } from '../../hooks/useSwipeAway';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { isOpen, type FeedCard } from '../../utils/feed-pages';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { PartThumbnail } from '../common/PartThumbnail';
import { Tappable } from '../common/Tappable';
import { RequestCardAction } from './RequestCardAction';
import { RequestBadges, RequestFacts } from './RequestFacts';

interface RequestCardProps {
    card: FeedCard;
    now: number;
    isSkipped?: boolean;
}

export const RequestCard = memo(function RequestCard({ card, now, isSkipped = false }: RequestCardProps): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const palette = usePalette();
    const navigation = useNavigation();
    const carName = useCarName();
    const { skip } = useSkipping();
    const isGreyed = !isOpen(card, now) || card.myOffer !== null;
    const { gesture, shift, unlessDragged } = useSwipeAway(card.id, !isGreyed && !isSkipped, () => skip(card));
    const stripe = isGreyed ? palette.inputBorder : card.matchesHalf ? palette.gold : palette.brand;
    const reveal = shift.interpolate({ inputRange: [-80, 0, 80], outputRange: [1, 0, 1], extrapolate: 'clamp' });
    const underLabel = (
        <AppText size="small" bold color="brandText">
            {t('feed.skip')}
        </AppText>
    );
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false}>
                <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.under, { opacity: reveal }]}>
                    {underLabel}
                    {underLabel}
                </Animated.View>
                <Animated.View style={{ transform: [{ translateX: shift }] }}>
                    <Card testID="request-card" style={[styles.card, isGreyed && styles.greyed]}>
                        <View style={[styles.stripe, { backgroundColor: stripe }]} />
                        <Tappable
                            onPress={unlessDragged(() => navigation.navigate('RequestDetail', { requestId: card.id }))}
                            style={styles.summary}
                        >
                            <Row style={styles.top}>
                                <View style={isGreyed && card.thumbnailUrl !== null && styles.faded}>
                                    <PartThumbnail url={card.thumbnailUrl} brandId={card.brandId} />
                                </View>
                                <Column grow>
                                    <AppText size="lead" bold numberOfLines={2} color={isGreyed ? 'textMuted' : 'text'}>
                                        {card.partName}
                                    </AppText>
                                    <AppText size="small" numberOfLines={2} color={isGreyed ? 'textMuted' : 'text'}>
                                        {carName(card)}
                                    </AppText>
                                    <RequestFacts request={card} now={now} size="caption" color="textMuted" />
                                </Column>
                            </Row>
                            {/* Badges stay when a request is taken, or the cards under it would jump. */}
                            <RequestBadges request={{ ...card, status: 'open' }} now={now} />
                        </Tappable>
                        <RequestCardAction card={card} now={now} isSkipped={isSkipped} guard={unlessDragged} />
                    </Card>
                </Animated.View>
            </View>
        </GestureDetector>
    );
});

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        card: { paddingVertical: 12, gap: 10 },
        greyed: { backgroundColor: palette.surfaceMuted },
        faded: { opacity: 0.5 },
        stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 5 },
        summary: { gap: space.sm },
        top: { gap: 12 },
        under: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            paddingHorizontal: space.md,
            borderRadius: radius.card,
            backgroundColor: palette.brandTint
        }
    })
);
