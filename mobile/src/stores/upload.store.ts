import { create } from 'zustand';

/** `progress` runs from 0 to 1; `failure` is a sentence. */
export type Upload = { progress: number; failure?: undefined } | { progress?: undefined; failure: string };

/** By kept photo. One that is not listed is waiting its turn, or done. */
export const useUploadStore = create<Record<string, Upload | undefined>>(() => ({}));
