import type { IncomingMessage } from 'node:http';
import type { Context } from '../services/context';
import type { Caller } from '../services/session/caller';
import { callerOfToken } from '../services/session/session-read.service';

export async function identifyCaller(context: Context, request: IncomingMessage): Promise<Caller | null> {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    return token ? callerOfToken(context, token) : null;
}
