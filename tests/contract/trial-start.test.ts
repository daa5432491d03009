import { existsSync } from 'node:fs';
import { sampleAccounts } from '../../src/services/sample/sample-accounts';
import { signIn } from '../support/market';
import { startServer } from '../support/server';
import { stopsAfterEach } from '../support/teardown';
import { eventually } from '../support/wait';

const started = stopsAfterEach();

test("a trial's banner gives its addresses and its CA, and the sample phones once their accounts exist", async () => {
    const first = await started(startServer());
    const banner = first.output();
    expect(/Merchant app: +(\S+)/.exec(banner)[1]).toBe(`${first.url}/app`);
    expect(existsSync(/\S+ca\.pem/.exec(banner)[0])).toBe(true);
    expect(banner).toContain('appear in this terminal');
    expect(banner).not.toContain('Sample');

    await signIn(first, sampleAccounts.merchant);
    first.child.kill();
    await eventually(() => first.child.exitCode);
    const second = await started(startServer(first.settings));
    for (const [role, phone] of Object.entries(sampleAccounts))
        expect(second.output()).toMatch(new RegExp(`Sample ${role}.* 0${phone.slice(3)}\n`));
});
