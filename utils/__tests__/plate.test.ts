import fc from 'fast-check';

import { buildPlateSchema, getCheckLetterHint } from '../plate';

const plateSchema = buildPlateSchema();
const PROPERTY_OPTIONS = { seed: 1 };

describe('buildPlateSchema', () => {
  test.each([
    ['sgx 1234 a', 'SGX1234A'],
    [' SGX\t1234\u00a0A\n', 'SGX1234A'],
    ['\u200bSGX1234A\u202c', 'SGX1234A'],
    ['ＳＧＸ　１２３４Ａ', 'SGX1234A'],
    ['E1', 'E1'],
  ])('normalizes %j to %s', (text, expectedPlate) => {
    expect(plateSchema.parse(text)).toBe(expectedPlate);
  });

  test.each([
    [' ', 'Enter the plate number.'],
    ['SGX-1234-A', 'only letters and digits'],
    ['SGX12345A', '1 to 4 digits'],
    ['SGXA1234A', '1 to 3 letters'],
    ['1234', '1 to 3 letters'],
  ])('refuses %j and names the cause', (text, expectedMessage) => {
    expect(plateSchema.safeParse(text).error?.issues[0]?.message).toContain(expectedMessage);
  });

  test('ignores case and whitespace in any valid plate', () => {
    const plates = fc.stringMatching(/^[A-Z]{1,3}\d{1,4}[A-Z]?$/);
    const separators = fc.constantFrom('', ' ', '\t', '\u00a0', '\u3000', '\u200b');
    fc.assert(
      fc.property(plates, separators, (plate, separator) => {
        expect(plateSchema.parse(Array.from(plate.toLowerCase()).join(separator))).toBe(plate);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getCheckLetterHint', () => {
  test.each(['E75H', 'EL1A', 'SCY79G', 'SGA4137A', 'GBA1511G', 'SBS3240E', 'fx 1426 b'])(
    'gives no hint for the correct plate %s',
    (text) => {
      expect(getCheckLetterHint(text)).toBeUndefined();
    },
  );

  test.each(['', 'SGX', 'SGX1234', 'SGX12345A'])(
    'gives no hint for the incomplete plate %j',
    (text) => {
      expect(getCheckLetterHint(text)).toBeUndefined();
    },
  );

  test('names the expected letter', () => {
    expect(getCheckLetterHint('sgx 1234 a')).toContain('SGX1234 usually ends in B.');
  });

  test('accepts exactly one check letter for any prefix and number', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z]{1,3}\d{1,4}$/), (stem) => {
        const acceptedLetters = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ').filter(
          (letter) => getCheckLetterHint(stem + letter) === undefined,
        );
        expect(acceptedLetters).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
