import { getGreeting } from '../greeting';

test.each([
  ['04:59', 'Good evening'],
  ['05:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('at %s in Singapore it is "%s"', (timeOfDay, expectedGreeting) => {
  expect(getGreeting(new Date(`2027-01-10T${timeOfDay}:00+08:00`))).toBe(expectedGreeting);
});
