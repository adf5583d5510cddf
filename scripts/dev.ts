// Starts the dev server, then Expo. When either stops, so does the other.
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const apiPort = process.env.API_PORT ?? '8080';
const appPort = process.env.APP_PORT ?? '8081';
const serverPath = path.resolve('server/bin/dev');
const children: ChildProcess[] = [];

function exit(status: number, message?: string): never {
  if (message) console.error(message);
  for (const child of children) child.kill();
  process.exit(status);
}

function requireFreePort(port: string, settingName: string): Promise<void> {
  return new Promise((resolve) => {
    const probe = createServer()
      .once('error', () =>
        exit(1, `Port ${port} is busy: stop the program that uses it, or set ${settingName}.`),
      )
      .listen(Number(port), () => probe.close(() => resolve()));
  });
}

function buildServer() {
  console.log('Building the server…');
  const result = spawnSync('go', ['build', '-o', serverPath, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (result.error) exit(1, 'Go is not on PATH: install Go 1.26 or later from https://go.dev/dl.');
  if (result.status !== 0) exit(1);
}

function startChild(command: string, commandArguments: string[], cwd: string, settings: object) {
  const env = { ...process.env, ...settings };
  const child = spawn(command, commandArguments, { cwd, env, stdio: 'inherit' });
  children.push(child.once('exit', (status) => exit(status ?? 0)));
}

async function waitForServer() {
  const url = `http://127.0.0.1:${apiPort}/readyz`;
  while (!(await fetch(url).catch(() => undefined))?.ok) await setTimeout(200);
}

async function startDevelopment() {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => exit(0));
  await requireFreePort(apiPort, 'API_PORT');
  await requireFreePort(appPort, 'APP_PORT');
  buildServer();
  startChild(serverPath, process.argv.slice(2), 'server', { HTTP_ADDRESS: `:${apiPort}` });
  await waitForServer();
  console.log(`Browser preview: http://localhost:${appPort}`);
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', appPort];
  startChild(process.execPath, expoArguments, '.', { EXPO_PUBLIC_API_PORT: apiPort });
}

void startDevelopment();
