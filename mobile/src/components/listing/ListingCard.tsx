import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cityLabel } from '@contract/cities';
import { formatPrice } from '@contract/format';
import { thumbnailOf } from '@contract/media';
import { useLanguage } from '../../hooks/useLanguage';
import type { MarkedListing } from '../../hooks/useListings';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { PartTitle } from '../common/PartTitle';
import { PartThumbnail } from '../common/PartThumbnail';
import { ListingPills } from './ListingPills';

export function ListingCard({ listing }: { listing: MarkedListing }): ReactNode {
    const { language } = useLanguage();
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Card
            testID="listing-card"
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
            style={listing.isMine && styles.mine}
        >
            <Row style={styles.top}>
                <PartThumbnail
                    size={72}
                    url={listing.photoUrl && thumbnailOf(listing.photoUrl)}
                    brandId={listing.brandId}
                />
                <Column grow>
                    <PartTitle part={listing} lines={2} />
                    <Row wrap style={styles.priceLine}>
                        <AppText size="lead" bold color="brandText">
                            {formatPrice(listing.price, language)}
                        </AppText>
                        <AppText size="caption" color="textMuted">
                            {cityLabel(listing.city, language)}
                        </AppText>
                    </Row>
                </Column>
            </Row>
            <ListingPills listing={listing} />
        </Card>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        mine: { borderColor: palette.gold },
        top: { gap: 12 },
        priceLine: { justifyContent: 'space-between', rowGap: 0 }
    })
);
