/** In Chromium NetInfo listens to the connection's type, and misses going offline and coming back. */
export function onNetworkChange(listener: (isConnected: boolean) => void): () => void {
    const report = (): void => listener(navigator.onLine);
    const stopping = new AbortController();
    for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: stopping.signal });
    report();
    return () => stopping.abort();
}
