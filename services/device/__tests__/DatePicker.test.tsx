import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View aria-label="System picker" {...props} /> };
});

function renderPicker() {
  const onPick = jest.fn();
  render(
    <DatePicker title="Expiry" initialDate="2027-03-15" onPick={onPick} onCancel={jest.fn()} />,
  );
  return { onPick, picker: screen.getByLabelText('System picker') };
}

test("opens on the given day in the phone's own zone", () => {
  expect(renderPicker().picker).toHaveProp('value', new Date(2027, 2, 15));
});

test('gives the day that the user saw', async () => {
  const { onPick, picker } = renderPicker();

  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 20, 23, 30));
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick.mock.calls).toEqual([['2027-03-20']]);
});
