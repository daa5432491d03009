import { parsePhoneNumberFromString, validatePhoneNumberLength, type PhoneNumber } from 'libphonenumber-js/max';
import * as z from 'zod';
import type { Problem } from '../problems';
import { plainText, type Reading } from './reading';

const EGYPTIAN_MOBILE_LENGTH = 10;
const emailAddress = z.string().max(254).pipe(z.email());

function problemOfNumber(text: string, phone: PhoneNumber | undefined): Problem {
    // Egypt's landlines are shorter than its mobiles, so the library's length check passes a mobile cut short.
    if (phone?.country === 'EG' && phone.nationalNumber.length < EGYPTIAN_MOBILE_LENGTH) return 'phone_short';
    const length = validatePhoneNumberLength(text, 'EG');
    if (length === 'TOO_SHORT') return 'phone_short';
    return length === 'TOO_LONG' ? 'phone_long' : 'phone_invalid';
}

function readNumber(plain: string): Reading<PhoneNumber> {
    if (plain === '') return { problem: 'required' };
    const text = plain
        .replace(/^tel:|[ ()]/g, '')
        // In a right-to-left line the plus sign is typed last, to make it show first.
        .replace(/^([\d-]+)\+$/, '+$1');
    const phone = parsePhoneNumberFromString(text, { defaultCountry: 'EG', extract: false });
    if (!phone?.isValid() || phone.ext) return { problem: problemOfNumber(text, phone) };
    // Cairo's local 3xxx xxxx would otherwise be read as Alexandria's 03 xxx xxxx.
    const lacksAreaCode = phone.getType() !== 'MOBILE' && text.replace(/[.-]/g, '') === phone.nationalNumber;
    return lacksAreaCode ? { problem: 'phone_area_code' } : { value: phone };
}

/** A shop's contact number in E.164. A landline will do. */
export function readPhone(typed: string | number): Reading<string> {
    const { value, problem } = readNumber(plainText(typed));
    return problem ? { problem } : { value: value.number };
}

/** What a user signs in with: a lower-case e-mail address, or a mobile number in E.164. */
export function readIdentifier(typed: string | number): Reading<string> {
    const text = plainText(typed);
    if (/@|[a-z]{2}/.test(text) && !text.startsWith('tel:')) {
        // A phone's keyboard puts a space after a dot or a suggested word.
        const address = text.replace(/^mailto:/, '').replace(/ ?([@.]) ?/g, '$1');
        return emailAddress.safeParse(address).success ? { value: address } : { problem: 'email_invalid' };
    }
    const { value, problem } = readNumber(text);
    if (problem) return { problem };
    const mayBeMobile = value.getType()?.includes('MOBILE');
    return mayBeMobile ? { value: value.number } : { problem: 'phone_landline' };
}

export function isEmail(identifier: string): boolean {
    return identifier.includes('@');
}
