import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { DirectedView } from '../components/common/DirectedView';
import { Loaded } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { ToastHost } from '../components/common/ToastHost';
import { useAccount } from '../hooks/useAccount';
import { useAccountLive } from '../hooks/useAccountLive';
import { useStartup } from '../hooks/useStartup';
import { ShopSetupScreen } from '../screens/auth/ShopSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useSessionStore } from '../stores/session.store';
import { MerchantStack } from './MerchantStack';

function SignedIn(): ReactNode {
    useAccountLive();
    const account = useAccount();
    if (account.data?.merchant) return <MerchantStack />;
    return (
        <Page>
            <Loaded query={account}>{({ user }) => <ShopSetupScreen user={user} />}</Loaded>
        </Page>
    );
}

export function AppFrame(): ReactNode {
    const isReady = useStartup();
    const userId = useSessionStore((session) => session.userId);
    if (!isReady) return null;
    return (
        <DirectedView>
            <StatusBar style={userId ? 'auto' : 'light'} />
            <CrashBoundary>{userId ? <SignedIn key={userId} /> : <SignInScreen />}</CrashBoundary>
            <ToastHost />
            <ConfirmDialog />
        </DirectedView>
    );
}
