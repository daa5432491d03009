import type * as z from 'zod';

/** `shop` is a merchant in any status. `anyone` needs no token, but a caller who sends a good one is known. */
export type Access = 'anyone' | 'user' | 'shop' | 'approved';

export interface Endpoint {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** `:id` is always a record's id. */
    path: string;
    summary: string;
    access: Access;
    /** The query of a GET, the JSON body of anything else. */
    input?: z.ZodType;
    reply: z.ZodType;
    /** Replies with 201. */
    creates?: true;
    /** Only for replies that hold no secret, since compression can leak one through their length. */
    compressed?: true;
}

export type InputOf<E extends Endpoint> = E['input'] extends z.ZodType ? z.output<E['input']> : undefined;
export type TypedInputOf<E extends Endpoint> = E['input'] extends z.ZodType ? z.input<E['input']> : undefined;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;
