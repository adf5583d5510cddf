import fc from 'fast-check';

import { CONTACT_METHODS } from '../contact';

const { email, phone } = CONTACT_METHODS;

test.each(['9123 4567', '+65 9123-4567', '6591234567', '\u202a(+65) 9123\u20114567\u202c'])(
  'the phone number %j is normalized to E.164',
  (text) => expect(phone.schema.parse(text)).toBe('+6591234567'),
);

test.each(['', '6123 4567', '9123 456', '+60 9123 4567', 'mei@example.com'])(
  'the phone number %j is refused with the expected format',
  (text) => expect(phone.schema.safeParse(text).error?.issues[0]?.message).toMatch(/8 digits/),
);

test('separators never change a mobile number', () => {
  const digitsArbitrary = fc.integer({ min: 80_000_000, max: 99_999_999 }).map(String);
  fc.assert(
    fc.property(digitsArbitrary, fc.constantFrom('', ' ', '-', '.'), (digits, separator) => {
      expect(phone.schema.parse(digits.split('').join(separator))).toBe(`+65${digits}`);
    }),
    { seed: 1 },
  );
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(email.schema.parse(' Mei.Lin@Example.com ')).toBe('mei.lin@example.com');
});

test.each(['9123 4567', 'mei@example', 'mei lin@example.com'])(
  'the e-mail address %j is refused with an example',
  (text) => expect(email.schema.safeParse(text).error?.issues[0]?.message).toMatch(/such as/),
);
