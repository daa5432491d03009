import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice, groupDigits } from '@contract/format';
import type { PriceGuide } from '@contract/records/offer';
import { radius } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

export function PriceGuideCard({ guide: { myLast, market } }: { guide: PriceGuide }): ReactNode {
    const { t, language } = useLanguage();
    const now = useNow();
    if (!myLast && !market) return null;
    return (
        <Card testID="price-guide" style={styles.card}>
            {market && (
                <>
                    <Row>
                        <Icon name="stats-chart-outline" size={16} color="brandText" />
                        <AppText size="small" color="textSecondary" style={styles.sentence}>
                            {t('offers.guide.market', { count: market.count })}
                        </AppText>
                    </Row>
                    <Row>
                        {(['low', 'middle', 'high'] as const).map((mark) => (
                            <Column key={mark} grow>
                                <AppText bold centered color={mark === 'middle' ? 'brandText' : 'text'}>
                                    {groupDigits(market[mark])}
                                </AppText>
                                <AppText size="caption" centered color="textMuted">
                                    {t(`offers.guide.${mark}`)}
                                </AppText>
                            </Column>
                        ))}
                    </Row>
                </>
            )}
            {myLast && (
                <Row>
                    <Icon name="time-outline" size={16} color="brandText" />
                    <AppText size="small" color="textSecondary" style={styles.sentence}>
                        {t('offers.guide.myLast', {
                            price: formatPrice(myLast.price, language),
                            age: formatAge(myLast.at, now)
                        })}
                    </AppText>
                </Row>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { padding: 12, borderRadius: radius.control }, sentence: { flex: 1 } });
