export function useOffersLive(): void {}
