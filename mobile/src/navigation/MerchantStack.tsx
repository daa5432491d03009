import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { productName } from '@contract/theme';
import { useChatLive } from '../hooks/useChatLive';
import { useFeedLive } from '../hooks/useFeedLive';
import { useLanguage } from '../hooks/useLanguage';
import { useOffersLive } from '../hooks/useOffersLive';
import { usePush } from '../hooks/usePush';
import { usePalette } from '../hooks/useTheme';
import { EditShopScreen } from '../screens/EditShopScreen';
import { HalvesScreen } from '../screens/HalvesScreen';
import { ListingDetailScreen } from '../screens/ListingDetailScreen';
import { OfferDetailScreen } from '../screens/OfferDetailScreen';
import { OfferFormScreen } from '../screens/OfferFormScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RequestDetailScreen } from '../screens/RequestDetailScreen';
import { SkippedRequestsScreen } from '../screens/SkippedRequestsScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { navigationRef, type StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A component of its own, so that what these hooks watch does not redraw the navigator. */
function LiveUpdates({ isNavigationReady }: { isNavigationReady: boolean }): null {
    usePush(isNavigationReady);
    useFeedLive();
    useOffersLive();
    useChatLive();
    return null;
}

export function MerchantStack(): ReactNode {
    const { language, direction } = useLanguage();
    const { background, surface, border, text, brandText } = usePalette();
    const [isReady, setReady] = useState(false);
    const theme = {
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background, card: surface, border, text, primary: brandText }
    };
    return (
        <NavigationContainer
            ref={navigationRef}
            onReady={() => setReady(true)}
            theme={theme}
            direction={direction}
            documentTitle={{ formatter: () => productName[language] }}
        >
            <LiveUpdates isNavigationReady={isReady} />
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
                <Stack.Screen name="SkippedRequests" component={SkippedRequestsScreen} />
                <Stack.Screen name="Halves" component={HalvesScreen} />
                <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
                <Stack.Screen name="OfferForm" component={OfferFormScreen} getId={({ params }) => params.requestId} />
                <Stack.Screen name="OfferDetail" component={OfferDetailScreen} getId={({ params }) => params.offerId} />
                <Stack.Screen name="Thread" component={ThreadScreen} getId={({ params }) => params.conversationId} />
                <Stack.Screen name="Profile" component={ProfileScreen} />
                <Stack.Screen name="EditShop" component={EditShopScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
