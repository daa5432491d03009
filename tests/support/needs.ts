import { findProgram } from './programs';

/** `describe`, for a suite that needs programs on the machine. Without them it skips, or fails in CI. */
export function describeWith(...programs) {
    const missing = programs.filter((name) => !findProgram(name));
    if (missing.length === 0) return describe;
    const reason = `This suite needs ${missing.join(' and ')}, which is not installed.`;
    if (process.env.CI === 'true') throw new Error(reason);
    console.warn(`${reason} Skipping it.`);
    return describe.skip;
}
