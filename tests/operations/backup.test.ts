import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { clientOf } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { describeWith } from '../support/needs';
import { uploadPhoto } from '../support/photos';
import { createDatabase, startPostgres } from '../support/postgres';
import { findProgram } from '../support/programs';
import { startServer, temporaryFolder } from '../support/server';

const run = (program, ...words) => execFileSync(findProgram(program), words, { stdio: 'pipe' });

describeWith(
    'initdb',
    'pg_dump',
    'pg_restore',
    'tar'
)('the steps of docs/backup.md', () => {
    const folder = temporaryFolder();
    let postgres, server;
    afterAll(async () => {
        await server.stop();
        postgres.remove();
        rmSync(folder, { recursive: true });
    });

    test('a backup of a running server restores to a working one, with its photos and sign-ins', async () => {
        postgres = await startPostgres();
        server = await startServer({ DATABASE_URL: await createDatabase(postgres.url) });
        const [customer, merchant] = [await signIn(server), await newMerchant(server)];
        const photo = await uploadPhoto(merchant);
        const offer = await postOffer(merchant, await postRequest(customer), { photoUrls: [photo] });
        const { bytes } = await merchant.get(photo);

        const [dump, files] = [join(folder, 'market.dump'), join(folder, 'files.tar')];
        run('pg_dump', '--format=custom', '--file', dump, server.settings.DATABASE_URL);
        run('tar', '-C', server.settings.DATA_DIR, '-cf', files, '.');
        await server.stop();

        const restored = { DATABASE_URL: await createDatabase(postgres.url), DATA_DIR: join(folder, 'data') };
        run('pg_restore', '--no-owner', '--single-transaction', '--dbname', restored.DATABASE_URL, dump);
        mkdirSync(restored.DATA_DIR, { mode: 0o700 });
        run('tar', '-C', restored.DATA_DIR, '-xf', files);
        server = await startServer(restored);

        const [visitor, sameCustomer] = [clientOf(server), clientOf(server, customer.token)];
        expect((await visitor.get(`/listings/${offer.id}`)).body).toMatchObject({ price: 1250, photoUrl: photo });
        expect((await visitor.get(photo)).bytes).toEqual(bytes);
        const site = await sameCustomer.connect();
        const next = await postOffer(clientOf(server, merchant.token), await postRequest(sameCustomer));
        await site.waitFor('push:shown', ({ data }) => data.offerId === next.id);
    });
});
