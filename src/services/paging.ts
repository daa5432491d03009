import type { Page } from '@contract/records/common';
import { JsonText } from './json-text';
import { Refusal } from './refusal';

export interface PageRequest {
    cursor?: string;
    limit: number;
}

/** A place in a list that is ordered by time and id, newest first. */
export interface Position {
    time: string;
    id: string;
}

const START: Position = { time: 'infinity', id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };
const CURSOR = /^(\d{1,14})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Use as `(created_at, id) < ($1, $2)`. Without a cursor it lies past every row. */
export function positionOf(cursor: string | undefined): Position {
    if (cursor === undefined) return START;
    const [, milliseconds, id] = CURSOR.exec(cursor) ?? [];
    if (!id) throw new Refusal('invalid_input', { fields: { cursor: 'cursor_invalid' } });
    return { time: new Date(Number(milliseconds)).toISOString(), id };
}

/**
 * Wraps a query that gives up to `limit + 1` rows of `item` (JSON text), `time` and `id`, so that PostgreSQL
 * returns the page as one row. The spare row only shows that there is a next page.
 */
export function pageSql(rowsSql: string, limitSql: string): string {
    return `
        select coalesce(string_agg(item, ',' order by place) filter (where place <= ${limitSql}), '') as items,
            case when count(*) > ${limitSql} then
                max((extract(epoch from time) * 1000)::bigint || '_' || id) filter (where place = ${limitSql})
            end as cursor
        from (select *, row_number() over (order by time desc, id desc) as place from (${rowsSql}) found) placed`;
}

export interface PageRow {
    items: string;
    cursor: string | null;
}

export function pageText<Item>([row]: PageRow[]): JsonText<Page<Item>> {
    return new JsonText(`{"items":[${row?.items ?? ''}],"nextCursor":${JSON.stringify(row?.cursor ?? null)}}`);
}
