export async function eraseKeptPhotos(): Promise<void> {}
