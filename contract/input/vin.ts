import { limits } from '../limits';
import { cleanLine, foldDigits } from '../text';

/** A VIN or a Japanese frame number such as NZE121-3012345, as it is stamped. Anything else stays as words. */
export function tidyVin(typed: string): string {
    const text = foldDigits(cleanLine(typed)).replace(/^(?:vin|chassis|(?:رقم )?(?:ال)?شاسي[هة])(?: ?: ?| )/i, '');
    const stamped = text.replace(/ /g, '').replace(/[‐-―−_ـ]+/g, '-');
    if (!/\d/.test(stamped) || /[^a-z0-9-]/i.test(stamped)) return text;
    // A VIN has no hyphens of its own, but people break it up with them.
    const unbroken = stamped.replace(/-/g, '');
    return (unbroken.length === limits.vin ? unbroken : stamped).toUpperCase();
}
