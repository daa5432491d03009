import type { requestEndpoints } from '@contract/endpoints/request';
import { readFeed } from '../services/feed/feed-read.service';
import { restoreRequest, skipRequest } from '../services/feed/feed-skip.service';
import { listMyRequests, readRequest } from '../services/request/request-read.service';
import { postRequest } from '../services/request/request-write.service';
import { done, type Controller } from './controller';

export const requestController: Controller<typeof requestEndpoints> = {
    readFeed: (context, { caller, input }) => readFeed(context, caller, input),
    postRequest: (context, { caller, input }) => postRequest(context, caller, input),
    listMyRequests: (context, { caller, input }) => listMyRequests(context, caller, input),
    readRequest: (context, { caller, id }) => readRequest(context, caller, id),
    skipRequest: (context, { caller, id }) => skipRequest(context, caller, id).then(() => done),
    restoreRequest: (context, { caller, id }) => restoreRequest(context, caller, id).then(() => done)
};
