import { endSiteSession, identifyCaller } from '../../middleware/session.middleware';
import { DeletionPage, PrivacyPage } from '../../pages/public/legal.page';
import { requestDeletion } from '../../services/deletion/deletion.service';
import type { CustomerCall, PageHandler } from './site';

export const showPrivacy: PageHandler = ({ settings }) => <PrivacyPage operator={settings.OPERATOR} />;

export const showDeletion: PageHandler = async (context, { request }) => (
    <DeletionPage stage={(await identifyCaller(context, request)) ? 'signedIn' : 'signedOut'} />
);

export const askForDeletion: PageHandler<CustomerCall> = async (context, { request, response, caller }) => {
    await requestDeletion(context, caller.userId);
    await endSiteSession(context, request, response);
    return <DeletionPage stage="received" />;
};
