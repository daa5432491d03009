import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** A database error's other fields quote the row, which may hold personal data. */
function withoutRowData(error: Error & { code?: string }): object {
    return { type: error.name, message: error.message, code: error.code, stack: error.stack };
}

export function createLog(settings: Settings): Log {
    return pino({ level: settings.LOG_LEVEL, base: undefined, serializers: { err: withoutRowData } });
}
