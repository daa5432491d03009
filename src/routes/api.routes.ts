import { promisify } from 'node:util';

import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { endpoints, type EndpointName, type Endpoints } from '@contract/endpoints';
import type { Endpoint } from '@contract/endpoints/endpoint';
import { recordId } from '@contract/input/fields';
import { limits } from '@contract/limits';
import { accountController } from '../controllers/account.controller';
import { chatController } from '../controllers/chat.controller';
import type { Call, Controller, Handler } from '../controllers/controller';
import { deletionController } from '../controllers/deletion.controller';
import { listingController } from '../controllers/listing.controller';
import { offerController } from '../controllers/offer.controller';
import { referenceController } from '../controllers/reference.controller';
import { requestController } from '../controllers/request.controller';
import { shopController } from '../controllers/shop.controller';
import { endCompressed } from '../middleware/compressed-reply';
import { identifyCaller } from '../middleware/session.middleware';
import type { Context } from '../services/context';
import { JsonText } from '../services/json-text';
import { found, parseOrRefuse, Refusal } from '../services/refusal';
import { requireAccess } from '../services/session/caller';

const handlers: Controller<Endpoints> = {
    ...accountController,
    ...chatController,
    ...deletionController,
    ...listingController,
    ...offerController,
    ...referenceController,
    ...requestController,
    ...shopController
};

const readJson = promisify(express.json({ limit: limits.jsonBytes }));

async function jsonBodyOf(request: Request, response: Response): Promise<unknown> {
    // `is` gives null without a body, and false for a body of another type.
    if (request.is('json') === false && request.headers['content-length'] !== '0')
        throw new Refusal('unsupported_type');
    // The parser would wait for the whole body before it refused.
    if (Number(request.headers['content-length']) > limits.jsonBytes) throw new Refusal('too_large');
    await readJson(request, response);
    return request.body ?? {};
}

function answer(context: Context, endpoint: Endpoint, handle: Handler<Endpoint>): RequestHandler {
    return async (request, response) => {
        const caller = await identifyCaller(context, request);
        requireAccess(caller, endpoint.access);
        const id = request.params.id === undefined ? '' : found(recordId.safeParse(request.params.id).data);
        const input =
            endpoint.input &&
            parseOrRefuse(
                endpoint.input,
                endpoint.method === 'get' ? request.query : await jsonBodyOf(request, response)
            );
        if (endpoint.creates) response.status(201);
        const reply = await handle(context, { caller, input, id, request, response } as Call<Endpoint>);
        const text = reply instanceof JsonText ? reply.text : JSON.stringify(reply);
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
        if (endpoint.compressed) await endCompressed(request, response, text);
        else response.end(text);
    };
}

export function mountApi(app: Express, context: Context): void {
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
        const handle = handlers[name as EndpointName] as Handler<Endpoint>;

        app[endpoint.method](endpoint.path, answer(context, endpoint, handle));
    }
}
