import { foldDigits } from '@contract/text';

// `~` is whatever people put between digits.
const GAP = '[ ._,/*()\u060c\u066b\u066c\u0640\u200c\u200d\u2010-\u2015-]{0,3}';
const EMAIL = String.raw`[^ @]+ ?@ ?[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}|[^ @]+@[a-z][a-z0-9-]+`;
const INTERNATIONAL = String.raw`\+ ?[1-9](?:~[0-9]){9,13}|00~[1-9](?:~[0-9]){10,13}`;
const AFTER_ZERO = '1~[0125](?:~[0-9]){8}';
const MOBILE = `(?:0~|20[ -]~(?:0~)?)${AFTER_ZERO}`;
// Five digits, a hyphen and five more is how Toyota and Hyundai write part numbers.
const LANDLINE = '(?![0-9]{5}-[0-9]{5})0(?:2~[23]|3|13|4[05-8]|5[057]|6[245689]|8[2468]|9[23567])(?:~[0-9]){7}';
const UNBROKEN_MOBILE = '2?01[0125][0-9]{8}';

// Without its zero a mobile has the ten digits of a part number, so a word before it or its grouping has to tell.
const CALL_WORDS = 'فون|موبايل|محمول|واتس|كلم|اتصل|اتصال|رقمي|رقمى|تواصل|tel|phone|mob|call|whats';
const ANNOUNCED_MOBILE = `(?<=(?:${CALL_WORDS})[^0-9]{0,14})${AFTER_ZERO}`;
// Mercedes groups its part numbers alike, behind an A.
const GROUPED_MOBILE =
    '(?<!(?:^| )a ?)1[0125](?:[ -][0-9]{4}[ -]?[0-9]{4}|[0-9][ -][0-9]{3}[ -]?[0-9]{4}|[0-9][ -][0-9]{4}[ -][0-9]{3})';

const NUMBERS = [INTERNATIONAL, MOBILE, LANDLINE, ANNOUNCED_MOBILE, GROUPED_MOBILE].join('|');

/** The database masks listings by it too, so it must read alike in JavaScript and PostgreSQL. */
export const CONTACT_PATTERN = `${EMAIL}|(?<![0-9])(?:${NUMBERS})(?![0-9])|${UNBROKEN_MOBILE}`.replaceAll('~', GAP);

const CONTACT = new RegExp(CONTACT_PATTERN, 'gi');

/** The text without its phone numbers and e-mail addresses, which must not be searchable. */
export function withoutContacts(text: string): string {
    return foldDigits(text).replaceAll('＠', '@').replaceAll('＋', '+').replace(CONTACT, ' ');
}
