import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeOfferEvent } from '@contract/offer-events';
import type { OfferEvent } from '@contract/records/chat';
import { radius, space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function OfferEventCard({ event, moment }: { event: OfferEvent; moment: string }): ReactNode {
    const { language } = useLanguage();
    const isDeal = event.type === 'accepted' || event.type === 'sold';
    const styles = useStyles();
    return (
        <Column testID="offer-event" style={[styles.card, isDeal && styles.deal]}>
            <AppText size="small" bold centered color={isDeal ? 'success' : 'text'}>
                {describeOfferEvent(event, language)}
            </AppText>
            <AppText size="caption" centered color="textMuted">
                {moment}
            </AppText>
        </Column>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        card: {
            maxWidth: '92%',
            alignSelf: 'center',
            marginVertical: space.xs,
            paddingHorizontal: space.md,
            paddingVertical: space.sm,
            borderRadius: radius.control,
            borderWidth: 1,
            borderColor: palette.gold,
            backgroundColor: palette.surface
        },
        deal: { borderColor: palette.successTint, backgroundColor: palette.successTint }
    })
);
