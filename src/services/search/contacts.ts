import { foldDigits } from '@contract/text';

// `~` is whatever people put between digits. contact_pattern() in the database is the same pattern.
const GAP = '[ ._,/*()\u060c\u066b\u066c\u0640\u200c\u200d\u2010-\u2015-]{0,3}';
const EMAIL = String.raw`[^ @]+ ?@ ?[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}|[^ @]+@[a-z][a-z0-9-]+`;
const INTERNATIONAL = String.raw`\+ ?[1-9](?:~[0-9]){9,13}|00~[1-9](?:~[0-9]){10,13}`;
const MOBILE = '0~1~[0125](?:~[0-9]){8}';
// Five digits, a hyphen and five more is how Toyota and Hyundai write part numbers.
const LANDLINE = '(?![0-9]{5}-[0-9]{5})0(?:2~[23]|3|13|4[05-8]|5[057]|6[245689]|8[2468]|9[23567])(?:~[0-9]){7}';
const UNBROKEN_MOBILE = '2?01[0125][0-9]{8}';

const CONTACT = new RegExp(
    `${EMAIL}|(?<![0-9])(?:${INTERNATIONAL}|${MOBILE}|${LANDLINE})(?![0-9])|${UNBROKEN_MOBILE}`.replaceAll('~', GAP),
    'gi'
);

/** The text without its phone numbers and e-mail addresses, which must not be searchable. */
export function withoutContacts(text: string): string {
    return foldDigits(text).replaceAll('＠', '@').replaceAll('＋', '+').replace(CONTACT, ' ');
}
