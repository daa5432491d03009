import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@contract/theme';
import { useCarName } from '../../hooks/useBrands';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { RequestBadges, RequestFacts } from './RequestFacts';

export function RequestHero({ request, now }: ComponentProps<typeof RequestBadges>): ReactNode {
    const { night, brandDeep, gold } = usePalette();
    const carName = useCarName();
    return (
        <LinearGradient colors={[night, brandDeep]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.hero}>
            <AppText role="heading" size="title" bold color="onBrand" selectable>
                {request.partName}
            </AppText>
            <AppText size="lead" color="onBrand" selectable>
                {carName(request)}
            </AppText>
            <View style={[styles.trim, { backgroundColor: gold }]} />
            <RequestFacts request={request} now={now} size="small" color="onNightMuted" />
            <RequestBadges request={request} now={now} />
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    hero: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
    trim: { width: 40, height: 2, marginVertical: space.xs }
});
