import { keepHeapSmall } from '../config/heap';
import type { Settings } from '../config/settings';
import { startServer } from '../server';
import { bannerOf } from './banner';

export async function serve(settings: Settings): Promise<void> {
    keepHeapSmall();
    const server = await startServer(settings);
    // Under npm, Ctrl-C arrives twice, and the second must not cut the first one's work short.
    const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    try {
        console.log(await bannerOf(server));
        await signalled;
    } finally {
        await server.stop();
    }
    process.exit(0);
}
