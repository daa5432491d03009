import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { cityLabel } from '@contract/cities';
import { requestInput } from '@contract/endpoints/request';
import { searchText } from '@contract/input/query';
import { limits } from '@contract/limits';
import type { PartSummary } from '@contract/records/common';
import type { FormState } from '../../pages/components/form';
import { RequestFormPage } from '../../pages/customer/request-form.page';
import { parseOrRefuse } from '../../services/refusal';
import { listMyRequests } from '../../services/request/request-read.service';
import { postRequest } from '../../services/request/request-write.service';
import { partAskedFor, suggestModels } from '../../services/search/search.service';
import { nameStepBefore } from './account.controller';
import { receivePhotoForm, refusedForm, textsOf } from './forms';
import type { CustomerCall, PageHandler, Reply } from './site';

function formPage(form: FormState): Reply {
    return <RequestFormPage form={form} models={suggestModels(form.values.brandId)} />;
}

export const serveModelNames: RequestHandler = (request, response) => {
    response.json(suggestModels(textsOf(request.query).brandId));
};

export const showRequestForm: PageHandler<CustomerCall> = async (context, { request, caller, language }) => {
    const nameStep = await nameStepBefore(context, caller.userId, request.originalUrl);
    if (nameStep) return { seeOther: nameStep };
    const [last] = (await listMyRequests(context, caller, { limit: 1 })).value.items;
    const { q, ...given } = textsOf(request.query);
    const words = searchText.safeParse(q).data;
    const { year, ...searched }: Partial<PartSummary> = words ? partAskedFor(words) : {};
    const city = last && cityLabel(last.city, language);
    return formPage({ values: { ...searched, year: year?.toString(), city, ...given, formId: randomUUID() } });
};

export const postRequestForm: PageHandler<CustomerCall> = async (context, call) => {
    const { form, clientId, photoError } = await receivePhotoForm(context, call, limits.photosPerRecord);
    try {
        if (photoError) throw photoError;
        const input = parseOrRefuse(requestInput, { ...form.values, photoUrls: form.photoUrls, clientId });
        return { seeOther: `/my/requests/${(await postRequest(context, call.caller, input)).id}` };
    } catch (error) {
        return formPage(refusedForm(context, call.response, form, error));
    }
};
