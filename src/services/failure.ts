import type { Log } from '../config/log';
import { Refusal } from './refusal';

// PostgreSQL's classes for a lost connection, exhausted resources and shutdown, then Node's socket errors.
const DATABASE_AWAY_CODE = /^(?:08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives these no code.
const DATABASE_AWAY_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** Turns anything thrown into what the caller is told, and logs what nobody expected. */
export function asRefusal(error: unknown, log: Log): Refusal {
    if (error instanceof Refusal) return error;
    const { code = '', message = '', status = 500 } = error as { code?: string; message?: string; status?: number };
    // Express and its body parsers mark the caller's mistakes with a status.
    if (status === 413) return new Refusal('too_large');
    if (status === 415) return new Refusal('unsupported_type');
    if (status === 404) return new Refusal('not_found');
    if (status < 500) return new Refusal('malformed_request');
    if (DATABASE_AWAY_CODE.test(code) || DATABASE_AWAY_MESSAGE.test(message)) {
        log.warn({ code }, 'database away');
        return new Refusal('unavailable', { retryAfterSeconds: 1 });
    }
    log.error({ err: error }, 'unexpected failure');
    return new Refusal('internal');
}
