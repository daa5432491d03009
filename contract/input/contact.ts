import { parsePhoneNumberFromString, validatePhoneNumberLength, type PhoneNumber } from 'libphonenumber-js/max';
import * as z from 'zod';
import { cleanLine, foldDigits } from '../text';
import type { Reading } from './reading';

const EGYPTIAN_MOBILE_LENGTH = 10;
const emailAddress = z.email().max(254);

function readNumber(typed: string): Reading<PhoneNumber> {
    const text = foldDigits(cleanLine(typed));
    if (text === '') return { problem: 'required' };
    const phone = parsePhoneNumberFromString(text, { defaultCountry: 'EG', extract: false });
    if (phone?.isValid() && !phone.ext) return { value: phone };
    // Egypt's landlines are shorter than its mobiles, so the library's length check passes a mobile cut short.
    const cutShort = phone?.country === 'EG' && phone.nationalNumber.length < EGYPTIAN_MOBILE_LENGTH;
    return {
        problem: cutShort || validatePhoneNumberLength(text, 'EG') === 'TOO_SHORT' ? 'phone_short' : 'phone_invalid'
    };
}

/** A shop's contact number in E.164. A landline will do. */
export function readPhone(typed: string | number): Reading<string> {
    const { value, problem } = readNumber(String(typed));
    return problem ? { problem } : { value: value.number };
}

/** What a user signs in with: a lower-case e-mail address, or a mobile number in E.164. */
export function readIdentifier(typed: string | number): Reading<string> {
    const text = foldDigits(cleanLine(String(typed)));
    if (/[@a-z]/i.test(text)) {
        const address = text.toLowerCase();
        return emailAddress.safeParse(address).success ? { value: address } : { problem: 'email_invalid' };
    }
    const { value, problem } = readNumber(text);
    if (problem) return { problem };
    return value.getType() === 'FIXED_LINE' ? { problem: 'phone_landline' } : { value: value.number };
}

export function isEmail(identifier: string): boolean {
    return identifier.includes('@');
}
