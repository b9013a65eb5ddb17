import axios from 'axios';
import type { StandIn } from '../../../server/test/support/stand-in';

declare const startStandIn: () => Promise<StandIn>;

/** The real server, fresh for each test, on 10 May 2026 at noon in India. */
export let server: StandIn;

export async function startServer() {
  server = await startStandIn();
}

// The app reads its server's address once, while each test's server has a port of its own.
process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1';
const sendByNode = axios.getAdapter('http');
axios.defaults.adapter = (request) => sendByNode({ ...request, baseURL: server.url, proxy: false });
