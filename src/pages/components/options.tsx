import type { VNode } from 'preact';
import { nameIn, type Language } from '@contract/language';
import type { Brand } from '@contract/records/common';
import type { Visit } from '../visit';

export type Choice = readonly [value: string, label: string];

export function choicesOf(named: readonly Omit<Brand, 'active'>[], language: Language): Choice[] {
    return named.map((item) => [item.id, nameIn(language, item)]);
}

export function activeBrands({ brands }: Visit): Brand[] {
    return [...brands.values()].filter(({ active }) => active);
}

export function Options({ choices, chosen }: { choices: Choice[]; chosen?: string }): VNode {
    return (
        <>
            {choices.map(([value, label]) => (
                <option value={value} selected={value === chosen}>
                    {label}
                </option>
            ))}
        </>
    );
}
