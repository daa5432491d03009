import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { useLanguage } from '../hooks/useLanguage';
import { usePalette } from '../hooks/useTheme';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { ChatsScreen } from '../screens/tabs/ChatsScreen';
import { MyOffersScreen } from '../screens/tabs/MyOffersScreen';
import { PublicPartsScreen } from '../screens/tabs/PublicPartsScreen';
import { RequestsScreen } from '../screens/tabs/RequestsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
// The default height clips Arabic labels.
const BAR_HEIGHT = 66;

function tab(label: string, icon: IconName, count = 0): BottomTabNavigationOptions {
    const badge = count > 99 ? '99+' : count || undefined;
    return {
        title: label,
        tabBarBadge: badge,
        tabBarAccessibilityLabel: badge ? `${badge} ${label}` : label,
        tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'brandText' : 'textMuted'} />,
        tabBarLabel: ({ focused }) => (
            <AppText
                size="caption"
                bold={focused}
                color={focused ? 'brandText' : 'textMuted'}
                centered
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
            >
                {label}
            </AppText>
        )
    };
}

export function Tabs(): ReactNode {
    const { t } = useLanguage();
    const palette = usePalette();
    const unread = useUnreadCount();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarHideOnKeyboard: true,
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
                tabBarBadgeStyle: { end: -14, backgroundColor: palette.brand, color: palette.onBrand }
            }}
        >
            <Tab.Screen
                name="Requests"
                component={RequestsScreen}
                options={tab(t('common.tabs.requests'), 'file-tray-full-outline')}
            />
            <Tab.Screen
                name="MyOffers"
                component={MyOffersScreen}
                options={tab(t('common.tabs.offers'), 'pricetags-outline')}
            />
            <Tab.Screen
                name="Chats"
                component={ChatsScreen}
                options={tab(t('common.tabs.chats'), 'chatbubbles-outline', unread)}
            />
            <Tab.Screen
                name="PublicParts"
                component={PublicPartsScreen}
                options={tab(t('common.tabs.listings'), 'storefront-outline')}
            />
        </Tab.Navigator>
    );
}
