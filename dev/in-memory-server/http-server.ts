import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse as NodeResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import { normalizeEmail } from '../../src/auth/credentials';
import { parseJson } from '../../src/storage/parse-json';
import { InMemoryBackend } from './backend';
import { faultSchema } from './faults';
import { HttpError, type ServerRequest, type ServerResponse } from './messages';

const PREVIEW_ORIGINS = ['http://localhost:8082', 'http://127.0.0.1:8082'];
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface InMemoryServer {
  url: string;
  backend: InMemoryBackend;
  stopServer(): Promise<void>;
}

function routeDevelopmentRequest(
  backend: InMemoryBackend,
  { method, url, body }: ServerRequest,
): ServerResponse | undefined {
  if (method === 'OPTIONS') {
    return { status: 204 };
  }
  if (method === 'GET' && url.pathname === '/dev/verification-code') {
    const challenge = backend.authenticator.challengesByEmail.get(
      normalizeEmail(url.searchParams.get('email') ?? ''),
    );
    return challenge
      ? { status: 200, json: { code: challenge.code } }
      : { status: 404 };
  }
  if (method === 'PUT' && url.pathname === '/dev/faults') {
    const faults = parseJson(body.toString(), z.array(faultSchema));
    backend.faults = faults ?? backend.faults;
    return { status: faults ? 204 : 400 };
  }
  return undefined;
}

function serveRequest(
  backend: InMemoryBackend,
  { method = 'GET', url = '/', headers }: IncomingMessage,
  body: Buffer,
  response: NodeResponse,
): void {
  const request = {
    method,
    url: new URL(url, 'http://localhost'),
    authorization: headers.authorization,
    body,
  };
  const result =
    routeDevelopmentRequest(backend, request) ?? backend.handleRequest(request);
  if (result === 'lostResponse') {
    response.destroy();
  } else if (result !== 'timeout') {
    response.writeHead(result.status, {
      'Access-Control-Allow-Origin':
        PREVIEW_ORIGINS.find(origin => origin === headers.origin) ?? '',
      'Access-Control-Allow-Headers': 'Authorization, Content-Type',
      'Access-Control-Allow-Methods': '*',
      'Content-Type': result.bytes
        ? 'application/octet-stream'
        : 'application/json',
    });
    response.end(result.bytes ?? JSON.stringify(result.json));
  }
}

function serveEvents(
  backend: InMemoryBackend,
  socket: WebSocket,
  firstMessage: string,
): void {
  const authentication = parseJson(
    firstMessage,
    z.object({ accessToken: z.string() }),
  );
  try {
    const account = backend.authenticator.authenticateToken(
      authentication?.accessToken ?? '',
    );
    const sendVersion = (): void =>
      socket.send(JSON.stringify({ version: account.data.version }));
    account.events.on('commit', sendVersion);
    socket.on('close', () => account.events.off('commit', sendVersion));
    sendVersion();
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    socket.close(UNAUTHORIZED_CLOSE_CODE);
  }
}

/** Listens on loopback. Port 0 picks a free port. */
export async function startInMemoryServer(port = 0): Promise<InMemoryServer> {
  const backend = new InMemoryBackend();
  const server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', chunk => chunks.push(chunk));
    request.on('end', () =>
      serveRequest(backend, request, Buffer.concat(chunks), response),
    );
  });
  const socketServer = new WebSocketServer({ server, path: '/events' });
  socketServer.on('connection', socket =>
    socket.once('message', message =>
      serveEvents(backend, socket, String(message)),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    backend,
    async stopServer() {
      socketServer.clients.forEach(socket => socket.terminate());
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
