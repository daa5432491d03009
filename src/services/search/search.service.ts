import type { Bilingual } from '@contract/language';
import type { PartSummary } from '@contract/records/common';

export interface CompiledSearch {
    /** Cast with `::tsquery`. Null when the text narrows nothing. */
    tsquery: string | null;
    corrections: { typed: string; used: string }[];
}
const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

export function searchVectorOf(part: PartSummary): string {
    return [`brand:${part.brandId}`, ...wordsOf(`${part.brandId} ${part.model} ${part.partName}`)]
        .map((word) => `'${word}'`)
        .join(' ');
}
export function compileSearch(q: string | null): CompiledSearch {
    return { tsquery: wordsOf(q ?? '').join(' & ') || null, corrections: [] };
}
export function samePartQuery(part: Omit<PartSummary, 'year'>): string {
    return wordsOf(`${part.brandId} ${part.model} ${part.partName}`).join(' & ');
}
export function modelKeyOf(model: string): string {
    return wordsOf(model).join('');
}
export function sectionOfPart(partName: string): 'front' | 'rear' | 'either' {
    return /front/i.test(partName) ? 'front' : /rear/i.test(partName) ? 'rear' : 'either';
}
export function suggestModels(brandId: string): Bilingual[] {
    return brandId === 'toyota' ? [{ en: 'Corolla', ar: 'كورولا' }] : [];
}
