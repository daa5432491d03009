const cairoHour = new Intl.DateTimeFormat('en', { timeZone: 'Africa/Cairo', hour: 'numeric', hourCycle: 'h23' });

/** From 23:00 to 08:00 on Cairo's clocks, which go forward an hour in summer. */
export function isQuietInCairo(moment: Date): boolean {
    const hour = Number(cairoHour.format(moment));
    return hour >= 23 || hour < 8;
}
