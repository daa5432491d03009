import { listingQuery } from '@contract/endpoints/listing';
import { recordId } from '@contract/input/fields';
import { HomePage } from '../../pages/public/home.page';
import { ListingGonePage, ListingPage } from '../../pages/public/listing.page';
import { SearchPage } from '../../pages/public/search.page';
import { readListing, similarListings } from '../../services/listing/listing-read.service';
import { searchListings } from '../../services/listing/listing-search.service';
import { parseOrRefuse, Refusal } from '../../services/refusal';
import { problemInWords, textsOf } from './forms';
import type { PageHandler } from './site';

const LATEST = listingQuery.parse({ available: true, limit: 8 });
const SIMILAR_COUNT = 4;
const searchQuery = listingQuery.omit({ limit: true });
const { limit } = listingQuery.parse({});

export const showHome: PageHandler = async (context) => (
    <HomePage latest={(await searchListings(context, LATEST)).value.items} />
);

export const showSearch: PageHandler = async (context, { request, response }) => {
    const { query } = request;
    try {
        const search = parseOrRefuse(searchQuery, query);
        return (
            <SearchPage
                search={search}
                outcome={{ found: (await searchListings(context, { ...search, limit })).value }}
            />
        );
    } catch (error) {
        const [problem] = Object.values((error instanceof Refusal && error.details.fields) || {});
        if (!problem) throw error;
        response.status(400);
        return <SearchPage search={{ q: textsOf(query).q }} outcome={{ problem: problemInWords(problem) }} />;
    }
};

export const showListing: PageHandler = async (context, { request, response }) => {
    const id = recordId.safeParse(request.params.id).data ?? null;
    const [listing, similar] = await Promise.all([
        id === null ? null : readListing(context, id),
        similarListings(context, id, SIMILAR_COUNT)
    ]);
    if (listing) return <ListingPage listing={listing.value} similar={similar} />;
    response.status(404);
    return <ListingGonePage path={request.path} similar={similar} />;
};
