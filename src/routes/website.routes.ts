import express, { type Express } from 'express';
import { limits } from '@contract/limits';
import * as account from '../controllers/site/account.controller';
import * as chat from '../controllers/site/chat.controller';
import * as crawler from '../controllers/site/crawler.controller';
import * as legal from '../controllers/site/legal.controller';
import { showRefusals } from '../controllers/site/refusal.controller';
import * as requestForm from '../controllers/site/request-form.controller';
import * as requests from '../controllers/site/request.controller';
import * as shop from '../controllers/site/shop.controller';
import * as signIn from '../controllers/site/sign-in.controller';
import { Site } from '../controllers/site/site';
import { serveStatic } from '../controllers/site/static.controller';
import type { Context } from '../services/context';
import { Refusal } from '../services/refusal';

const readForm = express.urlencoded({ limit: limits.jsonBytes });

export function mountWebsite(app: Express, context: Context): void {
    const site = new Site(context);
    app.get('/', site.forEveryone(shop.showHome));
    app.get('/parts', site.forEveryone(shop.showSearch));
    app.get('/parts/:id', site.forEveryone(shop.showListing));
    app.get('/privacy', site.forEveryone(legal.showPrivacy));
    app.get('/static/:hash/:name', serveStatic(site.assets));
    app.get('/robots.txt', crawler.serveRobots(context));
    app.get('/sitemap.xml', crawler.serveSitemap(context));
    app.get('/sitemap-:number.xml', crawler.serveSitemapFile(context));

    app.get(['/my/sign-in', '/my/sign-in/code'], site.forVisitor(signIn.showSignIn));
    app.post('/my/sign-in', readForm, site.forVisitor(signIn.sendCode));
    app.post('/my/sign-in/code', readForm, site.forVisitor(signIn.checkCode));
    app.post('/my/sign-out', site.forVisitor(signIn.signOut));
    app.get('/my/account', site.forCustomer(account.showAccount));
    app.post('/my/account', readForm, site.forCustomer(account.saveName));
    app.get('/data-deletion', site.forVisitor(legal.showDeletion));
    app.post('/data-deletion', site.forCustomer(legal.askForDeletion));

    app.get('/my/models', requestForm.serveModelNames);
    app.get('/my/requests/new', site.forCustomer(requestForm.showRequestForm));
    app.post('/my/requests/new', readForm, site.forCustomer(requestForm.postRequestForm));
    app.get(['/my', '/my/requests'], site.forCustomer(requests.showRequests));
    app.get('/my/requests/:id', site.forCustomer(requests.showRequest));
    app.post('/my/requests/:id/close', site.forCustomer(requests.close));
    app.post('/my/requests/:id/offers/:offerId/accept', readForm, site.forCustomer(requests.accept));
    app.post('/my/requests/:id/offers/:offerId/decline', site.forCustomer(requests.decline));

    app.get('/my/chats', site.forCustomer(chat.showChats));
    app.get('/my/chats/:id', site.forCustomer(chat.showThread));
    app.post('/my/chats/:id', readForm, site.forCustomer(chat.postMessageForm));

    app.use((_request, _response, next) => next(new Refusal('not_found')));
    app.use(showRefusals(site, context));
}
