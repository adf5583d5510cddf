import { render } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime, startSession } from '@/store/runtime';

import { motorist } from './responses';

export const SESSION_TOKEN = 'session-token';

/** Returns a device whose adapters are Jest mocks. */
export function createTestDevice(overrides = {}) {
  let token = null;
  return {
    apiUrl: 'http://api.invalid',
    tokenStore: {
      load: async () => token,
      save: async (nextToken) => void (token = nextToken),
      clear: async () => void (token = null),
    },
    files: { clear: jest.fn(async () => undefined) },
    links: {
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
    },
    notifications: {
      getPermission: async () => 'undetermined',
      subscribeToOpenedPushes: () => () => undefined,
      filterForegroundPushes: () => () => undefined,
      clear: jest.fn(async () => undefined),
    },
    sharing: { sharePdf: jest.fn(), shareCsv: jest.fn() },
    Map: () => null,
    DatePicker: () => null,
    SheetTextInput: TextInput,
    ...overrides,
  };
}

/** Returns a real store on a test device, with a motorist's session. */
export async function createSignedInRuntime(device = createTestDevice()) {
  const runtime = await createRuntime(device);
  await startSession(runtime, { token: SESSION_TOKEN, user: motorist });
  return runtime;
}

/** Returns the `wrapper` option that provides `runtime` to what a test renders. */
export function createWrapper(runtime) {
  return function RuntimeProvider({ children }) {
    return (
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>{children}</Provider>
      </RuntimeContext>
    );
  };
}

/** Renders `element` with a real store on a test device. */
export async function renderWithRuntime(element, device = createTestDevice()) {
  const runtime = await createRuntime(device);
  render(element, { wrapper: createWrapper(runtime) });
  return runtime;
}
