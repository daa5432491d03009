import type { Settings } from '../config/settings';
import { startServer } from '../server';

export async function serve(settings: Settings): Promise<void> {
    const { url, stop } = await startServer(settings);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop().then(() => process.exit(0)));
    console.log(`Website: ${url}\nMerchant app: ${url}/app`);
}
