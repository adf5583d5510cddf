import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createRuntime, startSession } from '@/store/runtime';
import { mockFetch } from '@/test-support/fetch';
import { motorist, RESPONSE_TIME, RESPONSES, workshopOwner } from '@/test-support/responses';
import { createTestDevice, createWrapper } from '@/test-support/runtime';

jest.mock('@/services/realtime/socket', () => ({
  ...jest.requireActual('@/services/realtime/socket'),
  maintainConnection: () => () => undefined,
}));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));
// The list renders no rows until it has been measured.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const getLayout = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: getLayout,
    measureFirstChildLayout: getLayout,
    measureItemLayout: () => ({ ...getLayout(), height: 100 }),
  };
});

// With an empty cache, the first test transforms the whole app.
jest.setTimeout(300_000);

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Starts the app on `url`, as a link does from a cold start. `user` is null when signed out. */
async function startApp(user, url: string) {
  mockFetch({ ...RESPONSES, '/me': user });
  const runtime = await createRuntime(createTestDevice());
  if (user) await startSession(runtime, { token: 'token', user });
  renderRouter('./app', { initialUrl: url, wrapper: createWrapper(runtime) });
  await flushTimers();
}

/** Returns the strings that are outside a `Text`. A phone throws on one; the test renderer does not. */
function listBareStrings(node): string[] {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listBareStrings);
}

beforeEach(() => jest.useFakeTimers({ now: RESPONSE_TIME }));
afterEach(() => jest.clearAllTimers());

const USERS = {
  visitor: null,
  'new user': { ...motorist, role: undefined },
  'new workshop': { ...workshopOwner, workshopId: null },
  motorist,
  workshop: workshopOwner,
};

test.each([
  ['visitor', '/', 'Continue with e-mail'],
  ['visitor', '/jobs/job', 'Continue with e-mail'],
  ['visitor', '/verify?contact=mei@example.com', 'Enter your code'],
  ['visitor', '/sos', 'Had an accident?'],
  ['visitor', '/unknown', 'This link leads nowhere'],
  ['new user', '/', 'Welcome to Pitkaki'],
  ['new workshop', '/', 'Set up a workshop'],
  ['motorist', '/', 'Needs your approval'],
  ['motorist', '/requests', '2 quotes'],
  ['motorist', '/chats', 'Come by at ten'],
  ['motorist', '/favourites', 'Bishan Brake Works'],
  ['motorist', '/account', 'Driver details'],
  ['motorist', '/post', 'Describe the problem'],
  ['motorist', '/requests/request', 'Lowest price'],
  ['motorist', '/compare/request', 'S$35 less'],
  ['motorist', '/jobs/job', 'Replace brake fluid'],
  ['motorist', '/chats/thread', 'Come by at ten'],
  ['motorist', '/vehicles', 'Toyota Corolla'],
  ['motorist', '/vehicles/vehicle', 'Four tyres'],
  ['motorist', '/vehicles/vehicle/edit', 'Save vehicle'],
  ['motorist', '/nearby', 'Pick a location on the map'],
  ['motorist', '/articles/article', 'wear bars'],
  ['motorist', '/workshops/workshop', 'Billed as first quoted'],
  ['motorist', '/notifications', 'SGA4137A is ready.'],
  ['workshop', '/', 'Drop-offs today'],
  ['workshop', '/requests', 'Grinding when braking'],
  ['workshop', '/jobs', 'Start job'],
  ['workshop', '/requests/request', 'Send a quote'],
  ['workshop', '/quote/request', 'Start from a recent quote'],
  ['workshop', '/jobs/job', 'Propose extra work'],
  ['workshop', '/extra-work/job', 'Send for approval'],
  ['workshop', '/workshop/edit', 'Workshop name'],
  ['workshop', '/workshop/staff', 'Ravi (you)'],
])('a %s who opens %s sees "%s"', async (userName, url, expectedText) => {
  await startApp(USERS[userName], url);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(listBareStrings(screen.toJSON())).toEqual([]);
});

test.each([
  ['visitor', '/sos', '/welcome'],
  ['motorist', '/sos', '/'],
  ['motorist', '/jobs/job', '/'],
  ['motorist', '/vehicles', '/'],
])('Back takes a %s who opened %s to %s', async (userName, url, expectedPath) => {
  await startApp(USERS[userName], url);

  fireEvent.press(await screen.findByLabelText('Back'));
  await flushTimers();

  expect(screen).toHavePathname(expectedPath);
});
