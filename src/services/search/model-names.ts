import type { Bilingual } from '@contract/language';
import { isLatin } from './folding';
import { modelsByBrand } from './vocabulary';

/** A brand's models as forms offer them. */
export function suggestModels(brandId: string): Bilingual[] {
    const names = Object.hasOwn(modelsByBrand, brandId) ? Object.keys(modelsByBrand[brandId] ?? {}) : [];
    return names
        .filter((name) => !name.includes(' > '))
        .map((en) => {
            const spellings = Object.values(modelsByBrand).map((models) => models[en]?.split(', ')[0]);
            return { en, ar: spellings.find((spelling) => spelling && !isLatin(spelling)) ?? en };
        });
}
