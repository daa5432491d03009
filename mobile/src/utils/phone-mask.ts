import { formatWithMask } from 'react-native-mask-input';
import { cleanLine, foldDigits } from '@contract/text';

const digits = (count: number): RegExp[] => Array<RegExp>(count).fill(/\d/);
const MOBILE = [...digits(3), ' ', ...digits(4), ' ', ...digits(4)];

/**
 * Groups an Egyptian mobile as it is typed. A mask drops Arabic digits and whatever does not fit it, so digits and the
 * country prefix are folded first, and any other text is left whole for the parser to judge.
 */
export function maskPhone(typed: string): string {
    const national = foldDigits(cleanLine(typed))
        .replace(/[ ()-]/g, '')
        .replace(/^(?:\+|00)200?(?=1\d{9}$)/, '0');
    return /^01\d{0,9}$/.test(national) ? formatWithMask({ text: national, mask: MOBILE }).masked : typed;
}
