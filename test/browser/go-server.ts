import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { expect } from '@playwright/test';

export interface RunningServer {
  url: string;
  stopServer(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts server/dev on a free port, with a database of its own on the PostgreSQL server of `DATABASE_URL`. */
export async function startGoServer(): Promise<RunningServer> {
  const directory = mkdtempSync(`${tmpdir()}/bobbin-server-`);
  execFileSync('make', [
    '-C',
    'server',
    'build-test-server',
    `OUTPUT=${directory}/server`,
  ]);
  const databaseUrl = new URL(
    process.env.DATABASE_URL ?? 'postgres://localhost:5432?sslmode=disable',
  );
  databaseUrl.pathname = '/bobbin_acceptance';
  const port = await findFreePort();
  const child = spawn(`${directory}/server`, {
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: databaseUrl.href,
      MEDIA_DIRECTORY: `${directory}/media`,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', chunk => (log += chunk));
  const exit = once(child, 'close');
  const url = `http://127.0.0.1:${port}`;
  await Promise.race([exit, expect(() => fetch(`${url}/healthz`)).toPass()]);
  if (child.exitCode !== null) {
    throw new Error(`server/dev exited with code ${child.exitCode}: ${log}`);
  }
  return {
    url,
    async stopServer() {
      child.kill();
      await exit;
      rmSync(directory, { recursive: true });
    },
  };
}
