import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/design-system';
import { renderWithRuntime } from '@/test-support/runtime';

import { QueryContent } from '../QueryContent';

function renderQuery(query) {
  return renderWithRuntime(
    <QueryContent query={{ isError: false, refetch: jest.fn(), ...query }} subject="your jobs">
      {(data) => <Text>{data}</Text>}
    </QueryContent>,
  );
}

test('shows a skeleton before the first response', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load with nothing cached offers a retry', async () => {
  const refetch = jest.fn();
  await renderQuery({ isError: true, error: { status: 500 }, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('cached content wins over an error', async () => {
  await renderQuery({ isError: true, error: { status: 'FETCH_ERROR' }, currentData: 'Cached job' });

  expect(screen.getByText('Cached job')).toBeOnTheScreen();
});

test('content that the server no longer has is not shown from the cache', async () => {
  await renderQuery({ isError: true, error: { status: 404 }, currentData: 'Cached job' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
