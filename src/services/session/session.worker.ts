import { HOUR } from '@contract/durations';
import { deleteOldCodes } from '../account/code.service';
import type { Context } from '../context';
import { closeSignedOutSockets } from './session-notice.service';
import { deleteExpiredSessions } from './session-write.service';

const SOCKET_CHECK_MS = 10_000;

export function startSessionWork(context: Context): Promise<void> {
    const { chores, db } = context;
    chores.repeat('expired sessions', HOUR, () => deleteExpiredSessions(db));
    chores.repeat('old sign-in codes', HOUR, () => deleteOldCodes(db));
    chores.repeat('signed-out sockets', SOCKET_CHECK_MS, () => closeSignedOutSockets(context));
    return Promise.resolve();
}
