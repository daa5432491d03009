import { serializeCache } from '../services/query-cache';

const query = (name, data, dataUpdatedAt, offline = true, status = 'success') => ({
    queryKey: [name],
    meta: { offline },
    state: { data, dataUpdatedAt, status }
});
const saved = (queries) => serializeCache({ clientState: { mutations: [], queries } });

test('the saved cache stays under 1 MB, keeping the account and the newest', () => {
    const details = Array.from({ length: 300 }, (_, at) => query(`detail ${at}`, 'ع'.repeat(5000), at + 10));
    const text = saved([query('account', 'me', 1, 'first'), ...details]);
    expect(Buffer.byteLength(text)).toBeLessThan(1024 * 1024);
    expect(
        JSON.parse(text)
            .clientState.queries.slice(0, 2)
            .map(({ queryKey }) => queryKey[0])
    ).toEqual(['account', 'detail 299']);
});

test('a list whose last refetch failed is still saved, with its first pages', () => {
    const pages = [1, 2, 3, 4, 5, 6, 7];
    const [{ state }] = JSON.parse(saved([query('feed', { pages, pageParams: pages }, 1, true, 'error')])).clientState
        .queries;
    expect(state).toMatchObject({ status: 'success', data: { pages: [1, 2, 3, 4, 5] } });
});
