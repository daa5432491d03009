import { createUserStore } from './user-storage';

export interface FeedChoices {
    brandId: string | null;
    unpriced: boolean;
    halves: boolean;
}

export const noFeedChoices: FeedChoices = { brandId: null, unpriced: false, halves: false };

export const useFeedChoices = createUserStore('feedChoices', noFeedChoices);

/** When the newest request that he has been shown was posted. */
export const useFeedSeen = createUserStore<{ upTo: string | null }>('feedSeen', { upTo: null });

/** Skips (true) and restores (false) by request, until the server has them. */
export const useUnsentSkips = createUserStore<{ wishes: Record<string, boolean> }>('unsentSkips', { wishes: {} });
