export function useChatLive(): void {}
