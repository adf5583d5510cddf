import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '../useNow';

afterEach(() => jest.useRealTimers());

test('the time advances each minute', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T03:00:00Z') });
  const { result } = renderHook(useNow);
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toEqual(new Date('2027-01-11T03:01:00Z'));
});
