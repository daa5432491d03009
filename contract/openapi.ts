import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { endpoints } from './endpoints';
import type { Endpoint } from './endpoints/endpoint';
import { errorCatalogue } from './errors';

const json = (schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } => ({
    content: { 'application/json': { schema } }
});

const errorBody = z
    .object({
        error: z.object({
            code: z.enum(Object.keys(errorCatalogue)),
            message: z.string(),
            fields: z.record(z.string(), z.string()).optional()
        })
    })
    .meta({ id: 'Error' });
const refusal = { description: 'A refusal, in the language of Accept-Language', ...json(errorBody) };
const signedIn = [{ bearer: [] }];
const idInPath = z.object({ id: z.string() });

function describe(
    name: string,
    { method, path, summary, access, input, reply, creates }: Endpoint
): ZodOpenApiOperationObject {
    return {
        operationId: name,
        summary,
        tags: [access],
        security: access === 'anyone' ? [] : signedIn,
        requestParams: {
            ...(path.includes(':id') && { path: idInPath }),
            ...(method === 'get' && input && { query: input as z.ZodObject })
        },
        requestBody: method !== 'get' && input ? json(input) : undefined,
        responses: { [creates ? '201' : '200']: { description: 'Done', ...json(reply) }, default: refusal }
    };
}

function describePhoto(summary: string): ZodOpenApiOperationObject {
    return {
        summary,
        security: [...signedIn, {}],
        requestParams: { path: idInPath },
        responses: { '200': { description: 'The photo', content: { 'image/jpeg': {} } }, default: refusal }
    };
}

const mediaPaths: ZodOpenApiPathsObject = {
    '/media': {
        post: {
            summary: 'Upload a JPEG, PNG or WebP photo of up to 5 MB',
            security: signedIn,
            requestBody: { content: { 'multipart/form-data': { schema: z.object({ file: z.file() }) } } },
            responses: {
                '201': { description: 'Stored', ...json(z.object({ url: z.string(), thumbnailUrl: z.string() })) },
                default: refusal
            }
        }
    },
    '/media/{id}': { get: describePhoto('A photo, for whoever may see what it is attached to') },
    '/media/{id}/thumbnail': { get: describePhoto('Its thumbnail') }
};

export function describeApi(): object {
    const paths = { ...mediaPaths };
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
        const path = endpoint.path.replace(':id', '{id}');
        paths[path] = { ...paths[path], [endpoint.method]: describe(name, endpoint) };
    }
    return createDocument({
        openapi: '3.1.0',
        info: { title: 'Spare Parts Marketplace', version: '1' },
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        paths
    });
}
