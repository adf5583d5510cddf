import * as WebBrowser from 'expo-web-browser';

import { links } from '../links';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  [
    { type: 'success', url: 'pitkaki://identity/return?code=1' },
    'pitkaki://identity/return?code=1',
  ],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('a browser session that ends with %p gives %p', async (result, expectedLink) => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue(result);

  expect(await links.openAuthSession('https://id.invalid', 'pitkaki://')).toBe(expectedLink);
});
