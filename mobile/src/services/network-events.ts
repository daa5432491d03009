import NetInfo from '@react-native-community/netinfo';
import { addressOf } from './server-address';

export function onNetworkChange(listener: (isConnected: boolean) => void): () => void {
    // Left alone, NetInfo probes a Google address. connection.ts does the probing instead.
    NetInfo.configure({ reachabilityUrl: addressOf('/health'), reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
