import { renderHook } from '@testing-library/react-native';
import { router, useIsFocused } from 'expo-router';

import { buildJob } from './fixtures';
import { useRatingPrompt } from '../rating/useRatingPrompt';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: jest.fn() }));

function renderPrompt(initialStatus) {
  return renderHook((status) => useRatingPrompt(buildJob({ id: 'job-1', status })), {
    initialProps: initialStatus,
  });
}

beforeEach(() => {
  router.push.mockClear();
  useIsFocused.mockReturnValue(true);
});

test('Rate job opens once when the job is collected on screen', () => {
  const { rerender } = renderPrompt('ready');
  rerender('collected');
  rerender('collected');
  expect(router.push.mock.calls).toEqual([['/rate/job-1']]);
});

test('Rate job stays closed for a job that was already collected', () => {
  renderPrompt('collected');
  expect(router.push).not.toHaveBeenCalled();
});

test('Rate job does not interrupt another screen', () => {
  useIsFocused.mockReturnValue(false);
  renderPrompt('ready').rerender('collected');
  expect(router.push).not.toHaveBeenCalled();
});
