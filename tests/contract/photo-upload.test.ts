import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { FormData } from 'undici';
import { limits } from '@contract/limits';
import { clientOf, succeeded } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { filesOfPhoto, plainImage, uploadPhoto } from '../support/photos';
import { startServer } from '../support/server';
import { eventually } from '../support/wait';

let server, user;
beforeAll(async () => {
    server = await startServer();
    user = await signIn(server);
});
afterAll(() => server.stop());

async function stored(bytes) {
    const { url, thumbnailUrl } = await succeeded(user.upload(bytes));
    return { full: (await user.get(url)).bytes, thumbnail: (await user.get(thumbnailUrl)).bytes };
}

async function colourAt(bytes, left, top) {
    const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return [...pixel].map((level) => Math.round(level / 255));
}

const noise = () => sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });

// What a camera did to the upright picture, for each EXIF orientation.
const storedAs = {
    1: (image) => image,
    2: (image) => image.flop(),
    3: (image) => image.rotate(180),
    4: (image) => image.flip(),
    5: (image) => image.flop().rotate(270),
    6: (image) => image.rotate(270),
    7: (image) => image.flop().rotate(90),
    8: (image) => image.rotate(90)
};

test.each(Object.keys(storedAs))('a photo with EXIF orientation %s is stored upright', async (orientation) => {
    const corner = await plainImage(40, 40, 'red').png().toBuffer();
    const upright = await plainImage(120, 80, 'blue')
        .composite([{ input: corner, left: 0, top: 0 }])
        .png()
        .toBuffer();
    const turned = storedAs[orientation](sharp(upright)).withMetadata({ orientation: Number(orientation) });
    const { full } = await stored(await turned.jpeg().toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ width: 120, height: 80 });
    expect(await colourAt(full, 10, 10)).toEqual([1, 0, 0]);
});

test('a place and a camera name are dropped from both sizes', async () => {
    const exif = { IFD0: { Make: 'SampleCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 40/1' } };
    const tagged = await plainImage().withExif(exif).jpeg().toBuffer();
    expect(tagged.includes('SampleCam')).toBe(true);
    for (const bytes of Object.values(await stored(tagged))) {
        const { exif, xmp, icc } = await sharp(bytes).metadata();
        expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
    }
});

test.each(['jpeg', 'png', 'webp'])('a large %s shrinks to 1600 px, with a thumbnail', async (format) => {
    const { full, thumbnail } = await stored(await plainImage(1500, 3000).toFormat(format).toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 200, height: 400 });
});

test('a transparent background becomes white, and a sliver keeps a pixel', async () => {
    const clear = await stored(await plainImage(8, 8, '#00000000').png().toBuffer());
    expect(await colourAt(clear.full, 1, 1)).toEqual([1, 1, 1]);
    const sliver = await stored(await plainImage(9000, 1).png().toBuffer());
    expect(await sharp(sliver.thumbnail).metadata()).toMatchObject({ width: 400, height: 1 });
});

test('a file of exactly 5 MB is taken, and one byte more is not', async () => {
    const photo = await plainImage().jpeg().toBuffer();
    const padded = (size) => Buffer.concat([photo], size);
    expect((await user.upload(padded(limits.photo.bytes))).status).toBe(201);
    expect(await user.upload(padded(limits.photo.bytes + 1))).toMatchObject({
        status: 413,
        body: { error: { code: 'photo_too_large' } }
    });
});

const half = (bytes) => bytes.subarray(0, bytes.length / 2);
const hugePng = () => sharp({ create: { width: 7100, height: 7100, channels: 3, background: 'black' } }).png();

test.each([
    ['text', () => Buffer.from('not a photo'), 415, 'photo_type'],
    ['an empty file', () => Buffer.alloc(0), 415, 'photo_type'],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'photo_type'],
    ['a GIF', () => plainImage().gif().toBuffer(), 415, 'photo_type'],
    ['an AVIF', () => plainImage().avif().toBuffer(), 415, 'photo_type'],
    ['half a JPEG', async () => half(await noise().jpeg().toBuffer()), 400, 'photo_broken'],
    ['half a PNG', async () => half(await noise().png().toBuffer()), 400, 'photo_broken'],
    ['half a WebP', async () => half(await noise().webp().toBuffer()), 400, 'photo_broken'],
    ['a small file of over 50 megapixels', () => hugePng().toBuffer(), 413, 'photo_too_large']
])('%s is refused and nothing is kept', async (_, make, status, code) => {
    const count = () => server.sql('select count(*) from photos');
    const before = await count();
    expect(await user.upload(await make())).toMatchObject({ status, body: { error: { code } } });
    expect(await count()).toEqual(before);
});

test('an upload needs a sign-in and exactly one file, named file', async () => {
    const photo = await plainImage().jpeg().toBuffer();
    const formWith = (...names) => {
        const form = new FormData();
        for (const name of names) form.append(name, new Blob([photo]), 'photo.jpg');
        return form;
    };
    expect((await clientOf(server).upload(photo)).status).toBe(401);
    for (const body of [{}, formWith('picture'), formWith('file', 'file')]) {
        expect(await user.post('/media', body)).toMatchObject({
            status: 400,
            body: { error: { fields: { file: expect.any(String) } } }
        });
    }
    const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
    for (const type of ['multipart/form-data; boundary=x', 'multipart/form-data'])
        expect((await user.post('/media', cutShort, { 'content-type': type })).status).toBe(400);
});

test('after a day an unattached photo is cleared, as is one taken off its offer, and attached ones stay', async () => {
    const merchant = await newMerchant(server);
    const [unused, kept, removed, shared] = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(merchant)));
    const offer = await postOffer(merchant, await postRequest(user), { photoUrls: [kept, removed, shared] });
    await postOffer(merchant, await postRequest(user), { photoUrls: [shared] });
    await succeeded(merchant.patch(`/offers/${offer.id}`, { photoUrls: [kept] }));
    const passHours = (hours) =>
        server.sql(`update photos set clear_at = clear_at - $1 * interval '1 hour' where owner_id = $2`, [
            hours,
            merchant.id
        ]);

    await passHours(23);
    for (const url of [unused, removed]) expect((await merchant.get(url)).status).toBe(200);
    await passHours(2);
    expect(await merchant.patch(`/offers/${offer.id}`, { photoUrls: [unused] })).toMatchObject({
        status: 400,
        body: { error: { fields: { photoUrls: 'A photo is no longer stored. Add it again.' } } }
    });
    await eventually(() => [unused, removed].every((url) => filesOfPhoto(server, url).length === 0));
    expect((await merchant.get(unused)).status).toBe(404);
    for (const url of [kept, shared]) expect((await merchant.get(url)).status).toBe(200);
});
