import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
    Requests: undefined;
    MyOffers: undefined;
    Chats: undefined;
    PublicParts: undefined;
};

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    RequestDetail: { requestId: string };
    SkippedRequests: undefined;
    Halves: undefined;
    ListingDetail: { listingId: string };
    /** `offerId` when editing from My offers, where the request itself may no longer be visible. */
    OfferForm: { requestId: string; offerId?: string };
    OfferDetail: { offerId: string };
    Thread: { conversationId: string };
    Profile: undefined;
    EditShop: undefined;
};

export const navigationRef = createNavigationContainerRef<StackRoutes>();

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends StackRoutes {}
    }
}
