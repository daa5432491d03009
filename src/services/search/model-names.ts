import { isLatin } from './folding';
import { modelsByBrand } from './vocabulary';
import type { Names } from './vocabulary/shapes';

/** A model that several brands make has its spellings under one of them. */
function inArabic(name: string): string {
    const spellings = Object.values(modelsByBrand).map((models) => models[name]?.split(', ')[0]);
    return spellings.find((spelling) => spelling && !isLatin(spelling)) ?? name;
}

function namesOf(models: Names): string[] {
    const names = Object.keys(models).filter((name) => !name.includes(' > '));
    return [...new Set([...names.map(inArabic), ...names])];
}

const namesByBrand = new Map(Object.entries(modelsByBrand).map(([brandId, models]) => [brandId, namesOf(models)]));

/** In both scripts, since a browser suggests only what matches the letters typed. */
export function suggestModels(brandId = ''): string[] {
    return namesByBrand.get(brandId) ?? [];
}
