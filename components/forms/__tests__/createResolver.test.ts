import { z } from 'zod/v3';

import { createResolver } from '../createResolver';

const resolve = createResolver(
  z.object({
    name: z.string().trim().min(1, 'Enter a name.').regex(/^\w+$/, 'Use letters.'),
    areas: z.array(z.string().min(1, 'Choose an area.')),
  }),
);

test('valid values come back parsed', () => {
  expect(resolve({ name: ' Mei ', areas: [] })).toEqual({
    values: { name: 'Mei', areas: [] },
    errors: {},
  });
});

test('each top-level field gets its first error', () => {
  expect(resolve({ name: '', areas: [''] }).errors).toMatchObject({
    name: { message: 'Enter a name.' },
    areas: { message: 'Choose an area.' },
  });
});
