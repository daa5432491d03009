import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from './src/components/common/keyboard';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/navigation/AppFrame';
import { queryClient } from './src/services/query-cache';

export default function App(): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <QueryClientProvider client={queryClient}>
                        <AppFrame />
                    </QueryClientProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
