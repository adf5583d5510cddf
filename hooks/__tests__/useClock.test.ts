import { act, renderHook } from '@testing-library/react-native';

import { useNow, useToday } from '../useClock';

afterEach(() => jest.useRealTimers());

test('the time advances each minute', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T03:00:00Z') });
  const { result } = renderHook(useNow);
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toEqual(new Date('2027-01-11T03:01:00Z'));
});

test('the date changes at midnight in Singapore', () => {
  jest.useFakeTimers({ now: new Date('2027-03-14T15:59:30Z') });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-03-14');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-15');
});
