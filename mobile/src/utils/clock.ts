// The Date header counts whole seconds and spends a while on a slow link, so small gaps are noise.
const NOISE_MS = 60_000;

let aheadOfPhoneMs = 0;

export function noteServerDate(header: string): void {
    const gap = Date.parse(header) - Date.now();
    if (!Number.isNaN(gap)) aheadOfPhoneMs = Math.abs(gap) > NOISE_MS ? gap : 0;
}

/** The time by the server's clock, since a cheap phone's own is often wrong. */
export function serverNow(): number {
    return Date.now() + aheadOfPhoneMs;
}
