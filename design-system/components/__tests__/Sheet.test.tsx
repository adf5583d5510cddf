import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { Sheet } from '../Sheet';
import { SheetProvider } from '../SheetProvider';

function pressBackButton(isOpen) {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const onClose = jest.fn();
  render(
    <Sheet isOpen={isOpen} onClose={onClose} title="Confirm">
      {null}
    </Sheet>,
  );
  for (const [, listener] of addEventListener.mock.calls) listener();
  return onClose;
}

test("Android's back button closes an open sheet", () => {
  expect(pressBackButton(true)).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a closed sheet leaves the back button to the navigator', () => {
  expect(pressBackButton(false)).not.toHaveBeenCalled();
});

test.each([true, false])(
  'the screen is hidden from screen readers only while a sheet is open (%s)',
  (isOpen) => {
    render(
      <SheetProvider>
        <Text>Screen</Text>
        <Sheet isOpen={isOpen} onClose={jest.fn()} title="Confirm">
          {null}
        </Sheet>
      </SheetProvider>,
    );

    expect(
      isHiddenFromAccessibility(screen.getByText('Screen', { includeHiddenElements: true })),
    ).toBe(isOpen);
  },
);
