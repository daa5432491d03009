import type { VNode } from 'preact';
import { formatPrice } from '@contract/format';
import type { Bilingual } from '@contract/language';
import type { ListingPage } from '@contract/records/listing';
import { unbroken } from '@contract/text';
import { inLanguage, withQuery } from '../addresses';
import { Layout } from '../components/layout';
import { EmptyState, Notice, Pager } from '../components/pieces';
import { brandName, useVisit } from '../visit';
import { commonWords } from '../words/common';
import { shopWords } from '../words/shop';
import { Invitation } from './invitation';
import { ListingCards } from './listing-cards';
import { Filters, SearchBox, type Search } from './search-form';

interface SearchPageProps {
    search: Search;
    /** The results, or why the search was refused. */
    outcome: { found: ListingPage } | { problem: Bilingual };
}

function askAddressOf({ q, brandId }: Search): string {
    return withQuery('/my/requests/new', { q, brandId });
}

function searchAddress({ q, brandId, city, condition, available }: Search): string {
    return withQuery('/parts', { q, brandId, city, condition, available });
}

function isFiltered({ brandId, city, condition, available }: Search): boolean {
    return Boolean(brandId || city || condition || available);
}

function Results({ search, found }: { search: Search; found: ListingPage }): VNode {
    const { language } = useVisit();
    const words = shopWords[language];
    const prices = found.items.map(({ price }) => price);
    const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
    const range = [lowest, highest].map((price) => unbroken(formatPrice(price, language)));
    return (
        <>
            {found.corrections.map(({ typed, used }) => (
                <Notice tone="warning">
                    {words.searchedFor}{' '}
                    <b>
                        <bdi>{used}</bdi>
                    </b>{' '}
                    {words.insteadOf} <bdi>{typed}</bdi>
                </Notice>
            ))}
            {search.q && lowest < highest && <p class="muted">{`${words.pricesHere} ${range.join(' – ')}`}</p>}
            {found.items.length > 0 ? (
                <>
                    <h2 class="unseen">{words.latest}</h2>
                    <ListingCards listings={found.items} />
                </>
            ) : (
                <EmptyState icon="search" title={words.nothingFound} hint={words.notListedHint}>
                    <a class="button gold" href={askAddressOf(search)}>
                        {search.q ? words.askForThis : commonWords[language].ask}
                    </a>
                    {isFiltered(search) && (
                        <a class="button quiet" href={inLanguage(searchAddress({ q: search.q }), language)}>
                            {words.clearFilters}
                        </a>
                    )}
                </EmptyState>
            )}
            <Pager
                firstPage={inLanguage(searchAddress(search), language)}
                cursor={search.cursor}
                nextCursor={found.nextCursor}
            />
            {found.items.length > 0 && <Invitation href={askAddressOf(search)} />}
        </>
    );
}

export function SearchPage({ search, outcome }: SearchPageProps): VNode {
    const visit = useVisit();
    const words = shopWords[visit.language];
    const { q, brandId, cursor } = search;
    const subject = brandId ? words.partsOf(brandName(visit, brandId)) : words.allParts;
    const path = withQuery(searchAddress(search), { cursor });
    // Typed searches and mixes of filters are endless, so only the first page of all parts or of a brand is indexed.
    const indexed = 'found' in outcome && outcome.found.items.length > 0 && path === searchAddress({ brandId });
    return (
        <Layout title={q ? `${words.resultsFor} ${q}` : subject} path={path} indexed={indexed} section="parts">
            <form action="/parts" role="search">
                <div class="hero">
                    <div class="wrap">
                        <SearchBox text={q} />
                    </div>
                </div>
                <Filters search={search} />
            </form>
            <div class="wrap page stack">
                <h1 class="results-title">
                    {q ? (
                        <>
                            {words.resultsFor}{' '}
                            <q>
                                <bdi>{q}</bdi>
                            </q>
                        </>
                    ) : (
                        subject
                    )}
                </h1>
                {'found' in outcome ? (
                    <Results search={search} found={outcome.found} />
                ) : (
                    <Notice tone="danger">{outcome.problem[visit.language]}</Notice>
                )}
            </div>
        </Layout>
    );
}
