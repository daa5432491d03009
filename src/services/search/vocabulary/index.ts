// The trade's words. They are model-labelled: docs/search.md says how to extend them.
import { europeanModels } from './models-european';
import { japaneseModels } from './models-japanese';
import { koreanModels } from './models-korean';
import { otherModels } from './models-other';
import type { ModelsByBrand } from './shapes';

export { brandSpellings } from './brands';
export { frontParts } from './parts-front';
export { otherParts, rearParts } from './parts-other';
export { components, grammar, positions, systems, traits } from './words';

export const modelsByBrand: ModelsByBrand = { ...japaneseModels, ...koreanModels, ...europeanModels, ...otherModels };

/** A search for the second also finds the first, beyond what the first one's own name says. */
export const alsoFoundBy: Record<string, string> = {
    headlight: 'lamp front',
    taillight: 'lamp rear',
    indicator: 'lamp',
    windscreen: 'glass front',
    'rear windscreen': 'glass',
    'rearview mirror': 'mirror',
    'short block': 'half engine',
    'spare-wheel': 'wheel',
    'sliding door': 'door',
    'leaf spring': 'spring',
    'brake shoe': 'pad',
    'brake drum': 'pulley',
    'brake disc': 'pulley',
    handbrake: 'brake',
    muffler: 'exhaust',
    'steering wheel': 'disc',
    'steering pump': 'power',
    'cabin filter': 'ac'
};

/** The part that is meant when a system is named with no part beside it. */
export const meantAlone: Record<string, string> = { steering: 'steering wheel', fog: 'fog light' };

/** Words that change what a part costs, so that the price guide keeps them apart. */
export const pricedApart = 'front rear left right automatic manual cvt';
