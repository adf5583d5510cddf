import { cp, readdir } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { addDaysToDate } from '@/utils/date';

import { Deployment, moveClient, runProgram, test } from './Deployment';
import { findFreePort } from './ServerProcess';
import type { ApiClient } from '../support/api';
import { connectSocket, sendMessages } from '../support/chat';
import { getStableToday } from '../support/clock';
import { uploadPhoto } from '../support/requests';

async function downloadPhoto(client: ApiClient, url: string) {
  const response = await fetch(client.baseUrl + url, {
    headers: { Authorization: `Bearer ${client.token}` },
  });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

function startTwoInstances(deployment: Deployment) {
  return Promise.all([deployment.startInstance(), deployment.startInstance()]);
}

test('instances that start together apply each migration once', async ({ deployment }) => {
  const migrationCount = (await readdir('server/migrations')).filter((name) =>
    name.endsWith('.sql'),
  ).length;

  await startTwoInstances(deployment);

  const appliedCount = await deployment.runSql(
    'SELECT count(*) FROM goose_db_version WHERE version_id > 0',
  );
  expect(Number(appliedCount)).toBe(migrationCount);
});

test('a quote, a job move and a message reach a socket on the other instance', async ({
  deployment,
}) => {
  const [first, second] = await startTwoInstances(deployment);
  const [motorist, workshop] = [
    await deployment.createUser(first),
    await deployment.createWorkshop(second),
  ];
  const request = await motorist.createRequest();
  const socket = await connectSocket(motorist);
  const events = [];
  socket.onAny((name, payload) => events.push([name, payload.body ?? payload.id]));

  const quote = await workshop.createQuote(request.id);
  await expect.poll(() => events).toContainEqual(['request:updated', request.id]);

  const job = await motorist.post(`/quotes/${quote.id}/accept`);
  await expect.poll(() => events.splice(0)).toContainEqual(['job:updated', job.id]);
  await workshop.moveJob(job.id, 'in_progress');
  await expect.poll(() => events).toContainEqual(['job:updated', job.id]);

  await sendMessages(
    workshop,
    (await workshop.post('/threads', { requestId: request.id })).id,
    'Started',
  );
  await expect.poll(() => events).toContainEqual(['message:new', 'Started']);
});

test('two reminder runs and two senders give one push', async ({ deployment }) => {
  const [first] = await startTwoInstances(deployment);
  const motorist = await deployment.createUser(first);
  await motorist.createVehicle({ roadTaxExpiry: addDaysToDate(await getStableToday(), 7) });

  await Promise.all([
    deployment.runCommand('send-reminders'),
    deployment.runCommand('send-reminders'),
  ]);

  await expect.poll(() => deployment.runSql('SELECT status FROM push_deliveries')).toBe('sent');
  expect(deployment.gateways.received['/push']).toHaveLength(1);
});

test('both instances serve the same photo', async ({ deployment }) => {
  const [first, second] = await startTwoInstances(deployment);
  const motorist = await deployment.createUser(first);

  const url = await uploadPhoto(motorist);

  expect(await downloadPhoto(moveClient(motorist, second), url)).toEqual(
    await downloadPhoto(motorist, url),
  );
});

test('a restored backup serves the same data', async ({ deployment }, testInfo) => {
  const motorist = await deployment.createUser(await deployment.startInstance());
  const photoUrl = await uploadPhoto(motorist);
  await motorist.createRequest({ photoUrls: [photoUrl] });
  const dumpPath = testInfo.outputPath('pitkaki.dump');
  const copy = new Deployment();
  await copy.start();

  try {
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, deployment.databaseUrl]);
    await runProgram('pg_restore', ['--no-owner', `--dbname=${copy.databaseUrl}`, dumpPath]);
    await cp(deployment.uploadDirectory, copy.uploadDirectory, { recursive: true });
    const restoredMotorist = moveClient(motorist, await copy.startInstance());

    expect(await restoredMotorist.get('/requests')).toEqual(await motorist.get('/requests'));
    expect(await downloadPhoto(restoredMotorist, photoUrl)).toEqual(
      await downloadPhoto(motorist, photoUrl),
    );
  } finally {
    await copy.stop();
  }
});

test('metrics are served on their own address only', async ({ deployment }) => {
  const metricsAddress = `127.0.0.1:${await findFreePort()}`;
  const instance = await deployment.startInstance({ METRICS_ADDRESS: metricsAddress });

  const metrics = await (await fetch(`http://${metricsAddress}/metrics`)).text();

  expect(metrics).toContain('duration_seconds_count{method="GET",route="/readyz",status="200"}');
  expect((await fetch(`${instance.url}/metrics`)).status).toBe(404);
});
