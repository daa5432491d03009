import { cities } from '@contract/cities';
import type { referenceEndpoints } from '@contract/endpoints/reference';
import { describeApi } from '@contract/openapi';
import { JsonText } from '../services/json-text';
import { listBrands } from '../services/reference/brand.service';
import { pingDatabase } from '../services/reference/health.service';
import { done, type Controller } from './controller';

let description: JsonText<object> | undefined;

export const referenceController: Controller<typeof referenceEndpoints> = {
    checkHealth: async ({ db }) => {
        await pingDatabase(db);
        return done;
    },
    describeApi: () => (description ??= new JsonText(JSON.stringify(describeApi()))),
    listBrands: async ({ db }) => ({ items: await listBrands(db), nextCursor: null }),
    listCities: () => ({ items: [...cities], nextCursor: null })
};
