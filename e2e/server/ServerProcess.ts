import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

const START_TIMEOUT_MS = 60_000;

type BinaryName = 'dev' | 'server';

/** Playwright's configuration builds both binaries before any test runs. */
export function getBinaryPath(name: BinaryName): string {
  return path.join(__dirname, '../../server/bin', name);
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A server of a test's own, which the test may kill. A restart keeps the port. */
export class ServerProcess {
  port: number;
  private process: ChildProcess | undefined;

  constructor(
    private readonly binaryName: BinaryName,
    private readonly settings: Record<string, string>,
  ) {}

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  async start(...flags: string[]) {
    this.port ??= await findFreePort();
    this.process = spawn(getBinaryPath(this.binaryName), flags, {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        DATABASE_POOL_SIZE: '5',
        HTTP_ADDRESS: `127.0.0.1:${this.port}`,
        ...this.settings,
      },
    });
    await expect(async () => expect((await fetch(`${this.url}/readyz`)).ok).toBe(true)).toPass({
      intervals: [50],
      timeout: START_TIMEOUT_MS,
    });
  }

  /** Returns the exit status, which is null when the signal itself ended the process. */
  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.process?.kill(signal)) await once(this.process, 'exit');
    return this.process?.exitCode;
  }
}
