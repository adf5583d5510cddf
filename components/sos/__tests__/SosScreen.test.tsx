import { act, fireEvent, screen } from '@testing-library/react-native';

import { contentApi } from '@/services/api/content';
import { insurerChosen } from '@/store/preferences';
import { endSession, type Runtime } from '@/store/runtime';
import { renderWithRuntime } from '@/test-support/runtime';

import { SosScreen } from '../SosScreen';

const TOW = { id: 'tow', group: 'towing', label: 'Sample Tow', number: '0000 0001', note: null };
const INSURER = { id: 'cover', group: 'insurance', label: 'Sample Cover', number: '0000 0002' };

const fetchMock = jest.spyOn(globalThis, 'fetch');

function respondWith(body: string, status = 200) {
  fetchMock.mockImplementation(async () => new Response(body, { status }));
}

async function refreshHotlines({ store }: Runtime) {
  const options = { subscribe: false, forceRefetch: true };
  await act(async () => {
    await store.dispatch(contentApi.endpoints.listHotlines.initiate(undefined, options));
    await jest.advanceTimersByTimeAsync(100);
  });
}

async function renderWithServerList(...items: object[]) {
  respondWith(JSON.stringify({ items, nextCursor: null }));
  const runtime = await renderWithRuntime(<SosScreen />);
  await refreshHotlines(runtime);
  return runtime;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

test.each([
  ['999, Police', 'tel:999'],
  ['995, Ambulance, fire', 'tel:995'],
  ['Towing, Expressway recovery (LTA)', 'tel:18002255582'],
  [/^Call AIG/, 'tel:+6563386200'],
])('dials %s from the bundled list when the server is unreachable', async (name, expectedUrl) => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  const runtime = await renderWithRuntime(<SosScreen />);
  await refreshHotlines(runtime);

  pressButton(name);

  expect(runtime.device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("dials the first towing entry of the server's list", async () => {
  const { device } = await renderWithServerList(TOW, { ...TOW, id: 'other', number: '0000 0003' });

  pressButton('Towing, Sample Tow');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:00000001');
});

test.each([
  ['an empty list', '{"items":[],"nextCursor":null}', 200],
  ['a server error', '{"code":"internal"}', 500],
  ['a Wi-Fi sign-in page', '<html></html>', 200],
])('keeps the cached list when a refresh gives %s', async (_name, body, status) => {
  const runtime = await renderWithServerList(TOW);

  respondWith(body, status);
  await refreshHotlines(runtime);

  expect(screen.getByRole('button', { name: 'Towing, Sample Tow' })).toBeOnTheScreen();
});

test('shows an empty state for a group with no number', async () => {
  await renderWithServerList(TOW);

  expect(screen.getByText('No valet numbers yet')).toBeOnTheScreen();
});

test('dials the chosen insurer in one tap', async () => {
  const { store, device } = await renderWithServerList(INSURER);
  act(() => void store.dispatch(insurerChosen(INSURER.id)));

  pressButton('My insurer, Sample Cover');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:00000002');
});

test('asks again when the chosen insurer is no longer listed', async () => {
  const { store } = await renderWithServerList(TOW);

  act(() => void store.dispatch(insurerChosen(INSURER.id)));

  expect(screen.getByRole('button', { name: /^My insurer, Choose/ })).toBeOnTheScreen();
});

test('forgets the insurer on sign-out', async () => {
  const runtime = await renderWithServerList(INSURER);
  act(() => void runtime.store.dispatch(insurerChosen(INSURER.id)));

  await act(() => endSession(runtime));

  expect(runtime.store.getState().preferences.insurerHotlineId).toBeNull();
});
