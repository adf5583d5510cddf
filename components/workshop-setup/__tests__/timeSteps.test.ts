import fc from 'fast-check';

import { stepPeriod } from '../timeSteps';

test('a time between steps moves to the next half hour', () => {
  expect(stepPeriod({ opensAt: '08:15', closesAt: '18:00' }, 'opensAt', 'later').opensAt).toBe(
    '08:30',
  );
});

test('the latest closing time is the end of the day', () => {
  expect(stepPeriod({ opensAt: '09:00', closesAt: '23:30' }, 'closesAt', 'later').closesAt).toBe(
    '23:59',
  );
});

test('no sequence of steps makes a period close before it opens', () => {
  const step = fc.tuple(
    fc.constantFrom('opensAt', 'closesAt'),
    fc.constantFrom('earlier', 'later'),
  );
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), (steps) => {
      const { opensAt, closesAt } = steps.reduce(
        (period, [end, direction]) => stepPeriod(period, end, direction),
        { opensAt: '00:30', closesAt: '01:30' },
      );

      expect(opensAt < closesAt).toBe(true);
    }),
    { seed: 1 },
  );
});
