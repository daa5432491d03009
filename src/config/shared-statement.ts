import DataLoader from 'dataloader';
import type { Queries } from './database';
import { statement } from './statement';

// Enough to spread the cost of a round trip, and few enough that a crowd still uses several connections.
const MOST_TOGETHER = 6;

/**
 * A read that gives exactly one row. Calls that arrive together go as one query, which saves a round trip and the
 * start-up of its plan for each; a lone call waits for nothing. Nothing is cached. `types` names each value's SQL type.
 */
export function sharedStatement<Values extends unknown[], Row>(
    types: string[],
    text: string
): (db: Queries, ...values: Values) => Promise<Row> {
    const select = statement<unknown[][], Row>(`
        select reply.*
        from unnest(${types.map((type, at) => `(select $${at + 1}::${type}[])`).join(', ')})
            with ordinality call (${types.map((_, at) => `value_${at + 1}`).join(', ')}, place),
            lateral (${text.replace(/\$(\d+)/g, 'call.value_$1')}) reply
        order by call.place`);
    const loaders = new WeakMap<Queries, DataLoader<Values, Row>>();
    const loaderFor = (db: Queries): DataLoader<Values, Row> =>
        new DataLoader((calls) => select(db, ...types.map((_, at) => calls.map((values) => values[at]))), {
            cache: false,
            maxBatchSize: MOST_TOGETHER
        });
    return (db, ...values) => {
        const loader = loaders.get(db) ?? loaderFor(db);
        loaders.set(db, loader);
        return loader.load(values);
    };
}
