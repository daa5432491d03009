import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from '@contract/socket';
import { useSessionStore } from '../stores/session.store';
import { probeServer } from './connection';
import { accessTokenOtherThan } from './http';
import { addressOf } from './server-address';

const REFUSAL_PAUSE_MS = 2000;

let offeredToken: string | null = null;
let refusedToken: string | null = null;

export const socket: Socket<ServerEvents, ClientEvents> = io(addressOf('/'), {
    transports: ['websocket'],
    autoConnect: false,
    // Asked on every attempt, so that a reconnect never carries a dead token.
    auth: (answer) =>
        void accessTokenOtherThan(refusedToken)
            // Empty rather than absent, or the server would fall back on the website's cookie.
            .catch(() => '')
            .then((token) => answer({ token: (offeredToken = token) }))
});

/** Socket.IO retries a lost link by itself, but never a refusal. */
function tryAgainSoon(): void {
    setTimeout(() => {
        if (useSessionStore.getState().userId && onlineManager.isOnline()) socket.connect();
    }, REFUSAL_PAUSE_MS);
}

socket.on('connect_error', ({ message }) => {
    if (socket.active) return;
    if (message === 'signed_out') refusedToken = offeredToken;
    tryAgainSoon();
});

socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') tryAgainSoon();
    else if (reason !== 'io client disconnect') void probeServer();
});

/** A dead link goes unseen by Socket.IO for 45 seconds, so the socket follows what the app knows of the network. */
export function keepSocketConnected(): () => void {
    const follow = (isOnline: boolean): void => void (isOnline ? socket.connect() : socket.disconnect());
    follow(onlineManager.isOnline());
    const unsubscribe = onlineManager.subscribe(follow);
    return () => {
        unsubscribe();
        socket.disconnect();
    };
}
