import type { KeyObject } from 'node:crypto';
import type { Chores } from '../config/chores';
import type { Queries } from '../config/database';
import type { Jobs } from '../config/jobs';
import type { Log } from '../config/log';
import type { Settings } from '../config/settings';
import type { CodeSenders } from '../gateways/code.gateway';
import type { LiveServer } from '../gateways/live.gateway';
import type { Counters } from './limit/allowances';
import type { CallerLoader } from './session/session-read.service';

/** What a running server holds. Services are plain functions that take it first. */
export interface Context {
    settings: Settings;
    log: Log;
    db: Queries;
    jobs: Jobs;
    chores: Chores;
    live: LiveServer;
    signingKey: KeyObject;
    callers: CallerLoader;
    counters: Counters;
    codeSenders: CodeSenders;
}
