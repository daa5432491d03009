import { accountEndpoints } from './account';
import { chatEndpoints } from './chat';
import { deletionEndpoints } from './deletion';
import { listingEndpoints } from './listing';
import { offerEndpoints } from './offer';
import { referenceEndpoints } from './reference';
import { requestEndpoints } from './request';
import { shopEndpoints } from './shop';

/** The JSON API. Routes, guards, validation, the OpenAPI description and the app's client all come from it. */
export const endpoints = {
    ...requestEndpoints,
    ...listingEndpoints,
    ...offerEndpoints,
    ...chatEndpoints,
    ...accountEndpoints,
    ...shopEndpoints,
    ...deletionEndpoints,
    ...referenceEndpoints
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
