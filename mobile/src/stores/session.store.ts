import { create } from 'zustand';

interface Session {
    isRestored: boolean;
    userId: string | null;
    /** Null while signed in means that the next call must fetch one. */
    accessToken: string | null;
}

export const useSessionStore = create<Session>(() => ({ isRestored: false, userId: null, accessToken: null }));
