import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { cityLabel } from '@contract/cities';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { LanguageSwitch } from '../components/common/LanguageSwitch';
import { Row } from '../components/common/Layout';
import { Pill } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { ScrollBody } from '../components/common/ScrollBody';
import { LeaveButtons } from '../components/profile/LeaveButtons';
import { NotificationsRow } from '../components/profile/NotificationsRow';
import { SettingLink, SettingRow } from '../components/profile/SettingRow';
import { useShop } from '../hooks/useAccount';
import { useBrandName } from '../hooks/useBrands';
import { useLanguage } from '../hooks/useLanguage';
import { useWebsiteAddress } from '../hooks/useWebsite';
import type { ScreenProps } from '../navigation/routes';

const statusTones = { pending: 'warning', approved: 'success', suspended: 'danger' } as const;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
    const { t, language } = useLanguage();
    const shop = useShop();
    const brandName = useBrandName();
    const websiteAddress = useWebsiteAddress();
    if (!shop) return null;
    return (
        <Screen title={t('common.profile')}>
            <ScrollBody>
                <Card>
                    <AppText size="title" bold>
                        {shop.shopName}
                    </AppText>
                    <AppText color="textSecondary">{`${shop.ownerName} · ${cityLabel(shop.city, language)}`}</AppText>
                    <Row wrap>
                        <Pill
                            tone={statusTones[shop.status]}
                            icon="storefront-outline"
                            text={t(`account.status.${shop.status}`)}
                        />
                        {shop.brandIds.map((id) => (
                            <Pill key={id} text={brandName(id)} />
                        ))}
                    </Row>
                </Card>
                <Card>
                    <SettingLink
                        icon="create-outline"
                        label={t('account.editShop')}
                        onPress={() => navigation.navigate('EditShop')}
                    />
                    <SettingLink
                        icon="car-outline"
                        label={t('feed.halves')}
                        onPress={() => navigation.navigate('Halves')}
                    />
                    {shop.status === 'approved' && (
                        <SettingLink
                            icon="eye-off-outline"
                            label={t('feed.skipped')}
                            onPress={() => navigation.navigate('SkippedRequests')}
                        />
                    )}
                </Card>
                <Card>
                    <NotificationsRow />
                    <SettingRow icon="language-outline" label={t('account.language')}>
                        <LanguageSwitch />
                    </SettingRow>
                    <SettingLink
                        icon="shield-checkmark-outline"
                        label={t('account.privacy')}
                        onPress={() => void Linking.openURL(websiteAddress('/privacy'))}
                    />
                </Card>
                <LeaveButtons />
            </ScrollBody>
        </Screen>
    );
}
