import { execFile } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { test as baseTest } from '@playwright/test';

import { FaultyProxy } from './FaultyProxy';
import { Gateways } from './Gateways';
import { getBinaryPath, ServerProcess } from './ServerProcess';
import { ApiClient } from '../support/api';
import { getDatabaseUrl } from '../support/environment';

export const runProgram = promisify(execFile);

async function runSql(databaseUrl: string, statement: string): Promise<string> {
  return (await runProgram('psql', ['-XAtq', '-c', statement, databaseUrl])).stdout.trim();
}

/** Instances of the production binary, with a database, photo directory and gateways of their own. */
export class Deployment {
  readonly gateways = new Gateways();
  private readonly databaseName = `pitkaki_e2e_${randomUUID().slice(0, 8)}`;
  readonly databaseUrl = getDatabaseUrl(this.databaseName);
  uploadDirectory: string;
  private readonly cleanupFunctions: (() => unknown)[] = [];

  async start() {
    await runSql(getDatabaseUrl('postgres'), `CREATE DATABASE ${this.databaseName}`);
    this.uploadDirectory = await mkdtemp(path.join(tmpdir(), 'pitkaki-uploads-'));
    await this.gateways.start();
  }

  async stop() {
    for (const runCleanup of this.cleanupFunctions) await runCleanup();
    this.gateways.stop();
    await rm(this.uploadDirectory, { recursive: true });
    await runSql(getDatabaseUrl('postgres'), `DROP DATABASE ${this.databaseName} WITH (FORCE)`);
  }

  runSql(statement: string) {
    return runSql(this.databaseUrl, statement);
  }

  runCommand(command: string) {
    const env = { ...process.env, DATABASE_URL: this.databaseUrl };
    return runProgram(getBinaryPath('server'), [command], { env });
  }

  async startInstance(settings = {}) {
    const instance = new ServerProcess('server', {
      DATABASE_URL: this.databaseUrl,
      JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
      SMTP_URL: `smtp://${new URL(this.gateways.url).host}`, // It never greets: a stalled mail server.
      SMS_GATEWAY_URL: `${this.gateways.url}/sms`,
      PUSH_GATEWAY_URL: `${this.gateways.url}/push`,
      UPLOAD_BUCKET_URL: `file://${this.uploadDirectory}?no_tmp_dir=true`,
      ...settings,
    });
    this.cleanupFunctions.push(() => instance.kill());
    await instance.start();
    return instance;
  }

  /** Returns a proxy in front of PostgreSQL, and the DATABASE_URL that goes through it. */
  async startDatabaseProxy() {
    const [host, port, user] = (await this.runSql('\\echo :HOST :PORT :USER')).split(' ');
    const isSocketDirectory = host.startsWith('/');
    const proxy = new FaultyProxy(
      isSocketDirectory ? { path: `${host}/.s.PGSQL.${port}` } : { host, port: Number(port) },
    );
    this.cleanupFunctions.push(() => proxy.stop());
    await proxy.start();
    const url = new URL(`postgres://${new URL(proxy.url).host}/${this.databaseName}`);
    url.username = user;
    url.password = new URL(this.databaseUrl).password;
    return { proxy, databaseUrl: url.href };
  }

  async createUser(instance: ServerProcess, role = 'motorist') {
    const client = new ApiClient(instance.url);
    const contact = `+659${randomInt(1_000_000, 10_000_000)}`;
    await client.post('/auth/request-code', { contact });
    const code = this.gateways.getSignInCode(contact);
    client.token = (await client.post('/auth/verify', { contact, code })).token;
    client.user = await client.post('/me/registration', { role, displayName: 'Mei Lin' });
    await client.put('/me/push-token', { token: client.user.id, platform: 'android' });
    return client;
  }

  async createWorkshop(instance: ServerProcess) {
    const owner = await this.createUser(instance, 'workshop');
    const profile = { name: 'Eastside Auto', address: '8 Ubi Road', lat: 1.33, lng: 103.9 };
    const { id } = await owner.put('/me/workshop', { ...profile, services: ['brakes'] });
    await this.runSql(`UPDATE workshops SET approved = true WHERE id = '${id}'`);
    owner.user.workshopId = id;
    return owner;
  }
}

/** Returns a client with the session of `client` that calls `instance`. */
export function moveClient(client: ApiClient, instance: ServerProcess) {
  return Object.assign(new ApiClient(instance.url), { token: client.token, user: client.user });
}

export const test = baseTest.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  deployment: async ({}, provide) => {
    const deployment = new Deployment();
    await deployment.start();
    await provide(deployment);
    await deployment.stop();
  },
});
