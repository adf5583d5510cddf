import { act, renderHook } from '@testing-library/react-native';

import { createSignedInRuntime, createTestDevice, createWrapper } from '@/test-support/runtime';

import { useComposer } from '../useComposer';

/** Renders a composer that holds `text` and `photoUris`. A kept photo's reference is its URI. */
async function renderComposer(text: string, photoUris: string[] = []) {
  const files = { keepPhoto: async (uri: string) => uri };
  const runtime = await createSignedInRuntime(createTestDevice({ files }));
  const { result } = renderHook(() => useComposer('thread', jest.fn()), {
    wrapper: createWrapper(runtime),
  });
  act(() => {
    result.current.setText(text);
    result.current.setPhotoUris(photoUris);
  });
  return { result, listQueuedMessages: () => runtime.store.getState().messageQueue.messages };
}

test('each photo is a message, and the text goes with the last', async () => {
  const { result, listQueuedMessages } = await renderComposer(' The dent ', ['a.jpg', 'b.jpg']);

  await act(async () => result.current.send());

  expect(listQueuedMessages()).toMatchObject([
    { photoReference: 'a.jpg', body: '' },
    { photoReference: 'b.jpg', body: 'The dent' },
  ]);
});

test.each([
  ['blank text', ' \n'],
  ['2,001 characters', 'a'.repeat(2001)],
])('a message of %s is not queued', async (_, text) => {
  const { result, listQueuedMessages } = await renderComposer(text);

  await act(async () => result.current.send());

  expect(listQueuedMessages()).toEqual([]);
});

test('an emoji counts as one character of the limit', async () => {
  const { result } = await renderComposer('🚗'.repeat(2000));

  expect(result.current.canSend).toBe(true);
});
