import { hasPrograms } from './programs';

/** `describe`, for a suite that needs programs on the machine. */
export function describeWith(...programs) {
    return hasPrograms(...programs) ? describe : describe.skip;
}
