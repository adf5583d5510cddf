import { render } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/store/runtime';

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

/** Renders `element` with a real store on a test device. */
export async function renderWithRuntime(element, device = createTestDevice()) {
  const runtime = await createRuntime(device);
  render(
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{element}</Provider>
    </RuntimeContext>,
  );
  return runtime;
}
