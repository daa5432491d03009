import { limits } from '@contract/limits';

const JPEG_QUALITY = 0.85;

/** A camera's photo is many times the size that the server keeps, which matters on a poor signal. */
async function shrink(photo: File): Promise<File> {
    try {
        const picture = await createImageBitmap(photo);
        const scale = Math.min(1, limits.photo.longEdge / Math.max(picture.width, picture.height));
        if (scale === 1) return photo;
        const canvas = new OffscreenCanvas(Math.round(picture.width * scale), Math.round(picture.height * scale));
        canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
        picture.close();
        const smaller = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
        return new File([smaller], photo.name, { type: smaller.type });
    } catch {
        // The server shrinks it instead, or says what is wrong with it.
        return photo;
    }
}

async function sendWithSmallPhotos(form: HTMLFormElement, input: HTMLInputElement): Promise<void> {
    const smaller = new DataTransfer();
    for (const photo of Array.from(input.files ?? [])) smaller.items.add(await shrink(photo));
    input.files = smaller.files;
    form.submit();
}

async function suggestModels(brand: HTMLSelectElement): Promise<void> {
    const brandId = brand.value;
    const reply = await fetch(`/my/models?${new URLSearchParams({ brandId })}`);
    const models = (await reply.json()) as string[];
    if (brand.value === brandId)
        document.getElementById('models')?.replaceChildren(...models.map((name) => new Option('', name)));
}

const DOUBLE_TAP_MS = 5000;

document.addEventListener('submit', (event) => {
    const form = event.target as HTMLFormElement;
    if (form.hasAttribute('aria-busy')) return event.preventDefault();
    form.setAttribute('aria-busy', 'true');
    // A send that stalls or is stopped can be tried again: the server drops a repeat.
    setTimeout(() => form.removeAttribute('aria-busy'), DOUBLE_TAP_MS);
    const photos = form.querySelector<HTMLInputElement>('input[type=file]');
    if (!photos?.files?.length) return;
    event.preventDefault();
    void sendWithSmallPhotos(form, photos);
});

const brand = document.querySelector<HTMLSelectElement>('select[name=brandId]');
// Suggestions are a convenience: without them the model is simply typed.
brand?.addEventListener('change', () => void suggestModels(brand).catch(() => undefined));

document.querySelector<HTMLElement>('[aria-invalid]')?.focus();
