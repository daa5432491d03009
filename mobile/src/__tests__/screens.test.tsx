import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { codeAfter, newMerchant, newPhone, postOffer, postRequest, signIn } from '../../../tests/support/market';
import App from '../../App';
import { resources } from '../i18n';
import { navigationRef } from '../navigation/routes';
import { forgetUser } from '../services/session';
import { useLanguageStore } from '../stores/language.store';
import { connectAppToServer } from './support/real-server';

const PATIENTLY = { timeout: 8_000 };
let server, customer;

beforeAll(async () => {
    server = await connectAppToServer();
    customer = await signIn(server);
    // Replies from a real server arrive whenever they like, which React's act() warnings cannot allow for.
    const report = console.error;
    jest.spyOn(console, 'error').mockImplementation((text, ...rest) => /act\(/.test(text) || report(text, ...rest));
    jest.spyOn(console, 'info').mockImplementation(() => undefined);
});
afterEach(() => act(forgetUser));
afterAll(() => server.stop());

const sees = async (text) => expect((await screen.findAllByText(text, {}, PATIENTLY)).length).toBeGreaterThan(0);
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }, PATIENTLY));
const goTo = (...route) => act(async () => navigationRef.navigate(...route));

async function launchAs(identifier, language) {
    const { account } = resources[language].translation;
    useLanguageStore.setState({ language });
    await render(<App />);
    await fireEvent.changeText(await screen.findByLabelText(account.identifier, {}, PATIENTLY), identifier);
    const code = await codeAfter(server, identifier, () => press(account.sendCode));
    await fireEvent.changeText(await screen.findByLabelText(account.code, {}, PATIENTLY), code);
    await press(account.signIn);
}

test.each(['ar', 'en'])('every screen renders against the real server, in %s', async (language) => {
    const { account, common, feed, offers } = resources[language].translation;
    const merchant = await newMerchant(server, { lat: 30.1, lng: 31.3 });
    const priced = await postRequest(customer, { partName: `Bonnet ${language}`, vin: 'NZE121-3012345' });
    const offer = await postOffer(merchant, priced, { price: 4321 });
    const open = await postRequest(customer, { partName: `Radiator ${language}` });
    await launchAs(merchant.identifier, language);
    await sees(open.partName);

    const screens = [
        [['Tabs', { screen: 'MyOffers' }], /4,321/],
        [['Tabs', { screen: 'Chats' }], priced.partName],
        [['Tabs', { screen: 'PublicParts' }], /4,321/],
        [['ListingDetail', { listingId: offer.id }], /4,321/],
        [['RequestDetail', { requestId: priced.id }], /NZE121-3012345/],
        [['OfferDetail', { offerId: offer.id }], offers.withdraw.label],
        [['Thread', { conversationId: offer.conversationId }], /4,321/],
        [['SkippedRequests'], feed.noSkips],
        [['Halves'], feed.noHalves],
        [['Profile'], account.deleteData],
        [['EditShop'], /30.1000, 31.3000/],
        [['OfferForm', { requestId: open.id }], offers.send]
    ];
    for (const [route, text] of screens) {
        await goTo(...route);
        await sees(text);
    }
    await fireEvent.changeText(screen.getByLabelText(offers.price), '١٢٥٠');
    await press(offers.send);
    await waitFor(async () => expect((await merchant.get('/offers/mine')).body.items[0].price).toBe(1250), PATIENTLY);
    expect(screen.queryByText(common.crashed)).toBeNull();
});

test('a new user gets Shop setup', async () => {
    await launchAs(newPhone(), 'ar');
    await sees('سجّل محلك');
});

test('a push shows as a local notification, and a tap on it opens the offer', async () => {
    const merchant = await newMerchant(server);
    const offer = await postOffer(merchant, await postRequest(customer, { partName: 'Gearbox' }));
    await launchAs(merchant.identifier, 'en');
    await sees('Gearbox');
    await customer.post(`/offers/${offer.id}/accept`, { version: offer.version });

    const shown = () =>
        Notifications.scheduleNotificationAsync.mock.calls
            .map(([request]) => request)
            .find(({ content }) => content.data.offerId === offer.id);
    await waitFor(() => expect(shown()).toBeDefined(), PATIENTLY);
    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.calls.at(-1);
    await act(async () => onTap({ notification: { request: shown() } }));
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'OfferDetail', params: { offerId: offer.id } });
});

test('refused notifications show the toggle off', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await launchAs((await newMerchant(server)).identifier, 'en');
    await press('Profile');
    expect(await screen.findByRole('switch', { checked: false }, PATIENTLY)).toBeTruthy();
});
