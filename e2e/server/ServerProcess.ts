import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getDatabaseUrl } from '../support/environment';

/** Playwright's configuration builds this binary before any test runs. */
const BINARY_PATH = path.join(__dirname, '../../server/bin/dev');
const START_TIMEOUT_MS = 60_000;

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A dev server of a test's own, on its own database, that the test may kill. */
export class ServerProcess {
  port: number;
  private process: ChildProcess | undefined;

  constructor(private readonly databaseSuffix: string) {}

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** The first start empties the database; a later one keeps it and the port. */
  async start() {
    const flags = this.port === undefined ? ['-reset'] : [];
    this.port ??= await findFreePort();
    this.process = spawn(BINARY_PATH, flags, {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(
          `${process.env.E2E_DATABASE_NAME ?? 'pitkaki_e2e'}_${this.databaseSuffix}`,
        ),
        DATABASE_POOL_SIZE: '5',
        HTTP_ADDRESS: `127.0.0.1:${this.port}`,
        UPLOAD_BUCKET_URL: 'mem://',
      },
    });
    await expect(async () => expect((await fetch(`${this.url}/readyz`)).ok).toBe(true)).toPass({
      intervals: [50],
      timeout: START_TIMEOUT_MS,
    });
  }

  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.process?.kill(signal)) await once(this.process, 'exit');
  }
}
