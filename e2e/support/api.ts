import { randomInt, randomUUID } from 'node:crypto';

import { API_URL } from './environment';

/** Calls the real server as one user, to arrange what a test does not do on screen. */
export class ApiClient {
  token?: string;
  user;

  constructor(readonly baseUrl = API_URL) {}

  /** Returns the JSON body, and throws on a status outside 2xx. */
  async call(method: string, path: string, body?: object) {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
      body: body instanceof FormData ? body : body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: object) => this.call('POST', path, body);
  put = (path: string, body?: object) => this.call('PUT', path, body);
  delete = (path: string) => this.call('DELETE', path);

  createVehicle(fields = {}) {
    const plate = `SK${'ABCDEFGH'[randomInt(8)]}${randomInt(1, 10_000)}T`;
    const defaults = { plate, make: 'Toyota', model: 'Corolla', year: 2019, mileageKm: 82_000 };
    return this.post('/vehicles', { ...defaults, ...fields });
  }

  /** Posts a problem, for a new vehicle unless `fields` names `vehicleId`. */
  async createRequest(fields: Record<string, unknown> = {}) {
    return this.post('/requests', {
      vehicleId: fields.vehicleId ?? (await this.createVehicle()).id,
      category: 'brakes',
      description: 'Grinding from the front wheels when braking, worse in the rain.',
      area: 'bishan',
      ...fields,
    });
  }

  createQuote(requestId: string, fields = {}) {
    return this.post(`/requests/${requestId}/quotes`, {
      priceCents: 25_000,
      estHours: 24,
      ...fields,
    });
  }

  /** Moves a job through each of `statuses`. */
  async moveJob(jobId: string, ...statuses: string[]) {
    for (const status of statuses) await this.post(`/jobs/${jobId}/status`, { status });
  }
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@pitkaki.test`;
}

export async function getSignInCode(contact: string, baseUrl = API_URL): Promise<string> {
  const path = `/dev/sign-in-codes?contact=${encodeURIComponent(contact)}`;
  return (await new ApiClient(baseUrl).get(path)).code;
}

export async function signIn(contact: string, baseUrl = API_URL) {
  const client = new ApiClient(baseUrl);
  await client.post('/auth/request-code', { contact });
  const code = await getSignInCode(contact, baseUrl);
  return Object.assign(client, await client.post('/auth/verify', { contact, code })) as ApiClient;
}

export async function createUser(role: string, displayName: string, baseUrl = API_URL) {
  const client = await signIn(createEmail(), baseUrl);
  client.user = await client.post('/me/registration', { role, displayName });
  return client;
}

export function createMotorist(displayName = 'Mei Lin Tan', baseUrl = API_URL) {
  return createUser('motorist', displayName, baseUrl);
}

export async function createUnapprovedWorkshop(fields = {}, baseUrl = API_URL) {
  const owner = await createUser('workshop', 'Ravi Kumar', baseUrl);
  await owner.put('/me/workshop', {
    name: 'Sin Ming Motor Works',
    address: '10 Sin Ming Drive, #01-22',
    lat: 1.3605,
    lng: 103.8375,
    services: ['servicing', 'brakes'],
    ...fields,
  });
  owner.user = await owner.get('/me');
  return owner;
}

/** Returns the owner of an approved workshop, whose id is `user.workshopId`. */
export async function createWorkshop(fields = {}, baseUrl = API_URL) {
  const owner = await createUnapprovedWorkshop(fields, baseUrl);
  await owner.post(`/dev/workshops/${owner.user.workshopId}/approve`);
  return owner;
}

/** Returns a booked job for a new request. */
export async function createJob(
  motorist: ApiClient,
  workshop: ApiClient,
  requestFields = {},
  quoteFields = {},
) {
  const request = await motorist.createRequest(requestFields);
  const quote = await workshop.createQuote(request.id, quoteFields);
  return motorist.post(`/quotes/${quote.id}/accept`);
}

/** Returns the pushes that the fake sender recorded for `token`, optionally about one subject. */
export async function listPushes(token: string, subjectId?: string) {
  const { items } = await new ApiClient().get('/dev/pushes');
  return items.filter(
    (push) => push.token === token && (!subjectId || push.data.subjectId === subjectId),
  );
}
