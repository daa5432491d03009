import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cityLabel } from '@contract/cities';
import { formatPrice } from '@contract/format';
import { radius } from '@contract/theme';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { FactRow } from '../components/common/FactRow';
import { Column, Row } from '../components/common/Layout';
import { Loaded } from '../components/common/Loaded';
import { PartThumbnail } from '../components/common/PartThumbnail';
import { Photo } from '../components/common/Photo';
import { PhotoViewer } from '../components/common/PhotoViewer';
import { Screen } from '../components/common/Screen';
import { ScrollBody } from '../components/common/ScrollBody';
import { Tappable } from '../components/common/Tappable';
import { ListingPills } from '../components/listing/ListingPills';
import { useCarName } from '../hooks/useBrands';
import { useLanguage } from '../hooks/useLanguage';
import { useListing, type MarkedListing } from '../hooks/useListings';
import { useNow } from '../hooks/useNow';
import { useWebsiteAddress } from '../hooks/useWebsite';
import type { ScreenProps } from '../navigation/routes';
import { showToast } from '../stores/overlay.store';
import { shareText } from '../utils/share';
import { formatAge } from '../utils/time';

function ListingBody({ listing }: { listing: MarkedListing }): ReactNode {
    const { t, language } = useLanguage();
    const navigation = useNavigation();
    const now = useNow();
    const [isViewing, setViewing] = useState(false);
    const { photoUrl, partName, offerId } = listing;
    const car = useCarName()(listing);
    const price = formatPrice(listing.price, language);
    const address = useWebsiteAddress()(`/parts/${listing.id}`);
    const share = async (): Promise<void> => {
        if (await shareText([partName, car, price, address].join('\n'))) return;
        if (await setStringAsync(address)) showToast({ text: t('listings.linkCopied'), tone: 'success' });
    };
    const footer = <Button icon="share-social-outline" label={t('listings.share')} onPress={() => void share()} />;
    return (
        <ScrollBody footer={footer}>
            {photoUrl && (
                <Tappable aria-label={t('common.photo', { place: 1, total: 1 })} onPress={() => setViewing(true)}>
                    <Photo url={photoUrl} style={styles.photo} />
                </Tappable>
            )}
            {photoUrl && isViewing && <PhotoViewer urls={[photoUrl]} onClose={() => setViewing(false)} />}
            <Card>
                <Row gap="md">
                    {!photoUrl && <PartThumbnail url={null} brandId={listing.brandId} />}
                    <Column grow>
                        <AppText role="heading" size="title" bold selectable>
                            {partName}
                        </AppText>
                        <AppText color="textSecondary">{car}</AppText>
                    </Column>
                </Row>
                <AppText size="display" bold color="brandText">
                    {price}
                </AppText>
                <ListingPills listing={listing} />
            </Card>
            <Card>
                <FactRow label={t('listings.shopCity')} value={cityLabel(listing.city, language)} />
                <FactRow label={t('listings.listed')} value={formatAge(listing.createdAt, now)} />
                {listing.updatedAt !== listing.createdAt && (
                    <FactRow label={t('listings.updated')} value={formatAge(listing.updatedAt, now)} />
                )}
            </Card>
            {listing.isMine && (
                <Button
                    variant="secondary"
                    icon="pricetag-outline"
                    label={t('listings.openOffer')}
                    onPress={() => navigation.navigate('OfferDetail', { offerId })}
                />
            )}
        </ScrollBody>
    );
}

export function ListingDetailScreen({ route, navigation }: ScreenProps<'ListingDetail'>): ReactNode {
    const { t } = useLanguage();
    const query = useListing(route.params.listingId);
    const gone = (
        <EmptyState icon="storefront-outline" title={t('listings.gone')} hint={t('listings.goneHint')}>
            <Button variant="secondary" label={t('listings.seeOthers')} onPress={() => navigation.goBack()} />
        </EmptyState>
    );
    return (
        <Screen title={t('listings.part')} syncedAt={query.dataUpdatedAt}>
            <Loaded query={query}>{(listing) => (listing ? <ListingBody listing={listing} /> : gone)}</Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card } });
