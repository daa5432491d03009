import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { onNetworkChange } from './network-events';
import { addressOf } from './server-address';

const PROBE_PAUSE_MS = 4000;
const PROBE_TIMEOUT_MS = 10_000;

let latestProbe = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

function stopProbing(): number {
    clearTimeout(nextProbe);
    return ++latestProbe;
}

/** One bar of signal often carries nothing, so "online" means that our server answers. Asks until it does. */
export async function probeServer(): Promise<void> {
    const probe = stopProbing();
    const answers = await axios.get(addressOf('/health'), { timeout: PROBE_TIMEOUT_MS }).then(
        () => true,
        () => false
    );
    if (probe !== latestProbe) return;
    onlineManager.setOnline(answers);
    if (!answers) nextProbe = setTimeout(() => void probeServer(), PROBE_PAUSE_MS);
}

export function watchConnection(): void {
    onlineManager.setEventListener((setOnline) =>
        onNetworkChange((isConnected) => {
            if (!isConnected) {
                stopProbing();
                setOnline(false);
            } else if (!onlineManager.isOnline()) void probeServer();
        })
    );
    focusManager.setEventListener((setFocused) => {
        const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
        return () => subscription.remove();
    });
}
