import { endpoints, type EndpointName, type Endpoints } from '@contract/endpoints';
import type { ReplyOf, TypedInputOf } from '@contract/endpoints/endpoint';
import { send } from './http';

interface CallParts<Name extends EndpointName> {
    /** The path's `:id`. */
    id?: string;
    input?: TypedInputOf<Endpoints[Name]>;
    signal?: AbortSignal;
}

/** Calls an endpoint of the contract by its name. Fails with an ApiError. */
export function callApi<Name extends EndpointName>(
    name: Name,
    { id = '', input, signal }: CallParts<Name> = {}
): Promise<ReplyOf<Endpoints[Name]>> {
    const { method, path } = endpoints[name];
    const payload = method === 'get' ? { params: input } : { data: input ?? {} };
    return send(path.replace(':id', encodeURIComponent(id)), { method, signal, ...payload });
}
