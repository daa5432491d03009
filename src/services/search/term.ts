export type Section = 'front' | 'rear' | 'either';

/** `plain` is a word with no entry of its own: one that only occurs inside longer names, or not at all. */
export type Role = 'brand' | 'model' | 'part' | 'component' | 'system' | 'position' | 'trait' | 'grammar' | 'plain';

/** One meaning, however it is spelt. */
export interface Term {
    /** Its word in the index. All but plain words and numbers start with a sign, which no typed word can. */
    lexeme: string;
    role: Role;
    /** As the vocabulary lists it: a brand's id, or an English name. */
    name: string;
    /** The words of its name and the kinds that it is one of. A listing of it is found by these too. */
    related: Term[];
    broader: Term[];
    section?: Section;
    /** For a system: the part that is meant when it stands alone. */
    alone?: Term;
    /** For a model: who makes it, and the model that it is a generation of. */
    brandIds?: string[];
    family?: Term;
}

export function plainTerm(word: string): Term {
    return { lexeme: word, role: 'plain', name: word, related: [], broader: [] };
}

export function isCar({ role }: Term): boolean {
    return role === 'brand' || role === 'model';
}

export function isThing({ role }: Term): boolean {
    return role === 'part' || role === 'component';
}

/** A thing that is only named to say what another belongs to, as the engine in "engine mount". */
export function contextLexeme({ lexeme }: Term): string {
    return `~${lexeme.slice(1)}`;
}

/** A listing's misspelling, kept as typed but apart from the words that stand in their own right. */
export function slipLexeme(typed: string): string {
    return `?${typed}`;
}

export function quoted(lexeme: string): string {
    return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}
