import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '@contract/records/common';
import { queryClient } from './query-cache';

export type Pages<Item> = InfiniteData<Page<Item>, unknown>;

export const byCursor = {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor
};

/** An item that moved while pages were being fetched can be in two of them. */
export function itemsOf<Item extends { id: string }>(list: Pages<Item> | undefined): Item[] {
    return [...new Map(list?.pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const))).values()];
}

/** Looks through every cached list under the key, so that a record opens at once, and offline. */
export function findListed<Item extends { id: string }>(
    queryKey: QueryKey,
    matches: (item: Item) => boolean
): Item | undefined {
    return queryClient
        .getQueriesData<Pages<Item>>({ queryKey })
        .flatMap(([, list]) => itemsOf(list))
        .find(matches);
}

/** Changes each page of every cached list under the key. */
export function changeListed<Item>(queryKey: QueryKey, change: (items: Item[]) => Item[]): void {
    queryClient.setQueriesData<Pages<Item>>(
        { queryKey },
        (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: change(page.items) })) }
    );
}

/** Unlike a bare invalidation, it also starts over a first load, whose reply may be older than the news. */
export async function readAgain(queryKey: QueryKey): Promise<void> {
    await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
    await queryClient.invalidateQueries({ queryKey });
}
