import { Agent } from 'node:https';
import axios from 'axios';
import { WebSocket as WebSocketTransport } from 'engine.io-client';
import WebSocket from 'ws';
import { startServer } from '../../../../tests/support/server';
import * as address from '../../constants/server';
import { queryClient } from '../../services/query-cache';
import { socket } from '../../services/socket';

/** Starts the real server and points the app's HTTP client and socket at it. */
export async function connectAppToServer() {
    const server = await startServer();
    address.serverUrl = server.url;
    axios.defaults.adapter = 'http';
    axios.defaults.proxy = false;
    axios.defaults.httpsAgent = new Agent({ ca: server.ca });
    socket.io.uri = server.url;
    socket.io.opts.transports = [
        class extends WebSocketTransport {
            createSocket(uri) {
                return new WebSocket(uri, { ca: server.ca });
            }
        }
    ];
    // A timer for dropping unused queries would keep Jest from exiting.
    const { queries, ...others } = queryClient.getDefaultOptions();
    queryClient.setDefaultOptions({
        ...others,
        queries: { ...queries, gcTime: Infinity },
        mutations: { ...others.mutations, gcTime: Infinity }
    });
    return server;
}
