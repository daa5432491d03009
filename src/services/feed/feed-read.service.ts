import type { InputOf } from '@contract/endpoints/endpoint';
import type { requestEndpoints } from '@contract/endpoints/request';
import { limits } from '@contract/limits';
import type { Page } from '@contract/records/common';
import type { FeedItem } from '@contract/records/request';
import { sharedStatement } from '../../config/shared-statement';
import type { Context } from '../context';
import type { JsonText } from '../json-text';
import { pageText, positionOf, type PageRow } from '../paging';
import { compileSearch } from '../search/search.service';
import type { Caller } from '../session/caller';
import { FEED_VALUE_TYPES, feedSql, type FeedShape, type FeedValues } from './feed-query';

type FeedStatement = ReturnType<typeof sharedStatement<FeedValues, PageRow>>;

// There are 32 shapes, of which a handful are common.
const statements = new Map<string, FeedStatement>();

function statementFor(shape: FeedShape): FeedStatement {
    const key = Object.values(shape).join();
    const select = statements.get(key) ?? sharedStatement<FeedValues, PageRow>(FEED_VALUE_TYPES, feedSql(shape));
    statements.set(key, select);
    return select;
}

export async function readFeed(
    context: Context,
    caller: Caller,
    { brandId, q, skipped, halves, unpriced, cursor, limit }: InputOf<typeof requestEndpoints.readFeed>
): Promise<JsonText<Page<FeedItem>>> {
    const { time, id } = positionOf(cursor);
    const { tsquery } = compileSearch(q);
    const rows = (limit <= limits.page.usual ? limits.page.usual : limits.page.max) + 1;
    const select = statementFor({ skipped, searching: tsquery !== null, halves, unpriced, rows });
    return pageText([await select(context.db, caller.userId, brandId ?? null, time, id, limit, tsquery)]);
}
