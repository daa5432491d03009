export function useFeedLive(): void {}
