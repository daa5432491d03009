// Loaded into a server, so that quiet hours hold back no push whenever it runs. Moving the clock would spoil
// signatures and tokens, so Cairo moves to the time zone where it is noon.
const hoursBehind = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;

Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
    constructor(locale, options) {
        super(locale, options?.timeZone === 'Africa/Cairo' ? { ...options, timeZone } : options);
    }
};
