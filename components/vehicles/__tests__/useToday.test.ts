import { act, renderHook } from '@testing-library/react-native';

import { useToday } from '../useToday';

afterEach(() => jest.useRealTimers());

test('the date changes at midnight in Singapore', () => {
  jest.useFakeTimers({ now: new Date('2027-03-14T15:59:30Z') });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-03-14');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-15');
});
