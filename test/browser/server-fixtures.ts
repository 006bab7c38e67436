import {
  type InMemoryServer,
  startInMemoryServer,
} from '../../dev/in-memory-server/http-server';
import { test as base, expect } from './fixtures';
import { type RunningServer, startGoServer } from './go-server';

/** Each server starts only for the tests that name it. */
export const test = base.extend<
  { memoryServer: InMemoryServer },
  { goServer: RunningServer }
>({
  memoryServer: async ({}, provide) => {
    const server = await startInMemoryServer();
    await provide(server);
    await server.stopServer();
  },
  goServer: [
    async ({}, provide) => {
      const server = await startGoServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
});

export { expect };
