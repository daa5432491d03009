import type { VNode } from 'preact';
import { cities, cityLabel } from '@contract/cities';
import type { ListingQuery } from '@contract/endpoints/listing';
import { conditionLabels } from '@contract/format';
import type { Bilingual } from '@contract/language';
import { limits } from '@contract/limits';
import { conditions } from '@contract/records/offer';
import { HiddenFields } from '../components/form';
import { activeBrands, choicesOf, Options, type Choice } from '../components/options';
import { Pill } from '../components/pieces';
import { brandName, renderFor, useVisit, type Visit } from '../visit';
import { commonWords } from '../words/common';
import { shopWords } from '../words/shop';

export type Search = Partial<Omit<ListingQuery, 'limit'>>;

export function SearchBox({ text }: { text?: string | null }): VNode {
    const { language } = useVisit();
    const words = shopWords[language];
    return (
        <div class="search-box">
            <input
                type="search"
                name="q"
                value={text ?? undefined}
                maxLength={limits.searchText}
                placeholder={words.searchExample}
                aria-label={words.searchLabel}
            />
            {language !== 'ar' && <HiddenFields values={{ lang: language }} />}
            <button class="button" data-icon="search">
                {words.search}
            </button>
        </div>
    );
}

interface FilterProps {
    name: string;
    label: string;
    any: string;
    choices: Choice[];
    chosen?: string;
    /** For a chosen value that the list lacks, such as a typed city. */
    labelOf?: (value: string) => string;
}

function Filter({ name, label, any, choices, chosen, labelOf = String }: FilterProps): VNode {
    const unlisted: Choice[] =
        chosen && !choices.some(([value]) => value === chosen) ? [[chosen, labelOf(chosen)]] : [];
    return (
        <div class="field">
            <label for={name}>{label}</label>
            <select class="input" id={name} name={name}>
                <Options choices={[['', any], ...unlisted, ...choices]} chosen={chosen} />
            </select>
        </div>
    );
}

function FilterFields({ search: { brandId, city, condition, available } }: { search: Search }): VNode {
    const visit = useVisit();
    const { language } = visit;
    const words = shopWords[language];
    const labels = commonWords[language];
    return (
        <>
            <Filter
                name="brandId"
                label={labels.brand}
                any={words.anyBrand}
                choices={choicesOf(activeBrands(visit), language)}
                chosen={brandId}
                labelOf={(id) => brandName(visit, id)}
            />
            <Filter
                name="city"
                label={labels.city}
                any={words.anyCity}
                choices={choicesOf(cities, language)}
                chosen={city}
            />
            <Filter
                name="condition"
                label={labels.condition}
                any={words.anyCondition}
                choices={conditions.map((value) => [value, conditionLabels[value][language]])}
                chosen={condition}
            />
            <label class="check">
                <input type="checkbox" name="available" value="true" checked={available} />
                {words.availableOnly}
            </label>
            <button class="button quiet">{words.apply}</button>
        </>
    );
}

const blankFields = new WeakMap<Visit['brands'], Partial<Bilingual>>();

/** The lists of brands and cities are a third of a page's work, and the same on every page that has no filter. */
function blankFieldsFor(visit: Visit): string {
    const rendered = blankFields.get(visit.brands) ?? {};
    blankFields.set(visit.brands, rendered);
    return (rendered[visit.language] ??= renderFor(visit, <FilterFields search={{}} />));
}

export function Filters({ search }: { search: Search }): VNode {
    const { brandId, city, condition, available } = search;
    const visit = useVisit();
    const { language } = visit;
    const words = shopWords[language];
    const inForce = [
        brandId && brandName(visit, brandId),
        city && cityLabel(city, language),
        condition && conditionLabels[condition][language],
        available && words.availableOnly
    ];
    return (
        <div class="filters">
            <details class="wrap">
                <summary class="row">
                    <span class="text-link" data-icon="filter">
                        {words.filters}
                    </span>
                    {inForce.map((label) => label && <Pill tone="brand">{label}</Pill>)}
                </summary>
                {inForce.some(Boolean) ? (
                    <div class="filter-fields">
                        <FilterFields search={search} />
                    </div>
                ) : (
                    <div class="filter-fields" dangerouslySetInnerHTML={{ __html: blankFieldsFor(visit) }} />
                )}
            </details>
        </div>
    );
}
