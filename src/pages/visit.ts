import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { nameIn, type Language } from '@contract/language';
import type { Brand, PartSummary } from '@contract/records/common';
import type { Assets } from './assets/assets';

/** What every page knows besides its own data. */
export interface Visit {
    language: Language;
    /** Such as `https://parts.example`, for addresses that leave the site. */
    origin: string;
    brands: ReadonlyMap<string, Brand>;
    assets: Assets;
    /** Only on a customer's own pages: the public ones are the same for everyone. */
    userId?: string;
}

// Rendering is synchronous, so one variable does the work of a context. Preact's own ties every component to the
// page's root, and whole pages then outlive the young heap.
let rendering: Visit | undefined;

export function renderFor(visit: Visit, tree: VNode): string {
    const outer = rendering;
    rendering = visit;
    try {
        return renderToString(tree);
    } finally {
        rendering = outer;
    }
}

export function useVisit(): Visit {
    if (!rendering) throw new Error('A page was rendered outside a visit');
    return rendering;
}

export function brandName({ brands, language }: Visit, brandId: string): string {
    const brand = brands.get(brandId);
    return brand ? nameIn(language, brand) : brandId;
}

/** Plain text for titles and metadata. In a page's body, `CarName` keeps mixed scripts in order. */
export function partTitle(visit: Visit, { partName, brandId, model, year }: PartSummary): string {
    return `${partName} – ${brandName(visit, brandId)} ${model} ${year}`;
}
