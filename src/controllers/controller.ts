import type { Request, Response } from 'express';
import type { Endpoint, InputOf, ReplyOf } from '@contract/endpoints/endpoint';
import type { Context } from '../services/context';
import type { JsonText } from '../services/json-text';
import type { Caller } from '../services/session/caller';

/** A call that has passed its endpoint's guard and schema. */
export interface Call<E extends Endpoint> {
    caller: E['access'] extends 'anyone' ? Caller | null : Caller;
    input: InputOf<E>;
    /** The path's `:id`, where it has one. */
    id: string;
    request: Request;
    response: Response;
}

export type Handler<E extends Endpoint> = (
    context: Context,
    call: Call<E>
) => Promise<ReplyOf<E> | JsonText<ReplyOf<E>>> | ReplyOf<E>;

export type Controller<Group extends Record<string, Endpoint>> = { [Name in keyof Group]: Handler<Group[Name]> };

export const done = { ok: true } as const;
