import { lanAddressesOf } from '../config/addresses';
import { servesLocalProxy } from '../config/settings-rules';
import { authorityPathIn } from '../config/tls/local-certificate';
import type { RunningServer } from '../server';
import { hasAccount } from '../services/account/account.service';
import { sampleAccounts } from '../services/sample/sample-accounts';

const asDialled = (phone: string): string => phone.replace('+20', '0');

function addressLines({ url, context: { settings } }: RunningServer): string[] {
    const site = settings.PUBLIC_URL ?? url;
    const listening = site === url ? [] : [`Listening on:  ${url}`];
    return [`Website:       ${site}`, `Merchant app:  ${site}/app`, ...listening];
}

function certificateLines({ url, context: { settings } }: RunningServer): string[] {
    if (settings.TLS_CERT) return [];
    if (servesLocalProxy(settings))
        return ['This address answers only the proxy in TRUSTED_PROXIES, which must serve HTTPS.'];
    const onLan = lanAddressesOf(settings.HOST).map((address) => `https://${address}:${new URL(url).port}/app`);
    return [
        'Your browser will warn about the certificate, which was made on this machine.',
        'Choose Advanced, then Proceed. To be rid of the warning, import this as a trusted authority:',
        `  ${authorityPathIn(settings.DATA_DIR)}`,
        'It can vouch only for localhost and private addresses.',
        onLan.length > 0
            ? `From a phone on this network: ${onLan.join(' or ')}`
            : 'For a phone on this network, start with HOST=0.0.0.0.'
    ];
}

async function signInLines({ context: { settings, db } }: RunningServer): Promise<string[]> {
    if (settings.PUBLIC_URL) return [];
    const printedFor = [!settings.SMS_RELAY_URL && 'phones', !settings.SMTP_URL && 'e-mail addresses'].filter(Boolean);
    const samples = [
        `Sample merchant, in the app:      ${asDialled(sampleAccounts.merchant)}`,
        `Sample customer, on the website:  ${asDialled(sampleAccounts.customer)}`
    ];
    return [
        // With a relay, a sample phone's code would be texted to whoever has that number.
        ...(!settings.SMS_RELAY_URL && (await hasAccount(db, sampleAccounts.merchant)) ? samples : []),
        ...(printedFor.length > 0 ? [`Sign-in codes for ${printedFor.join(' and ')} appear in this terminal.`] : [])
    ];
}

export async function bannerOf(server: RunningServer): Promise<string> {
    const paragraphs = [
        ['Spare Parts Marketplace is running.'],
        addressLines(server),
        certificateLines(server),
        await signInLines(server)
    ];
    return paragraphs.flatMap((lines) => (lines.length > 0 ? ['', ...lines] : [])).join('\n');
}
