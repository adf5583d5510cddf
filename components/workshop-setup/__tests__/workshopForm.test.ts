import { getWorkshopFormValues, workshopSchema } from '../workshopForm';

const CATALOG = { areas: [{ id: 'bishan' }, { id: 'bedok' }] };

function getMessages(values) {
  const issues = workshopSchema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

test('a new workshop serves every area', () => {
  expect(getWorkshopFormValues(CATALOG).areas).toEqual(['bishan', 'bedok']);
});

test('a blank form reports every required field at once', () => {
  expect(getMessages(getWorkshopFormValues(CATALOG))).toEqual({
    name: "Enter your workshop's name.",
    address: "Enter your workshop's address.",
    position: 'Tap the map to place your pin.',
    services: 'Choose at least one service.',
  });
});

test('a pin outside Singapore is refused', () => {
  const values = { ...getWorkshopFormValues(CATALOG), position: { lat: 3.139, lng: 101.687 } };

  expect(getMessages(values).position).toBe('Choose a location in Singapore.');
});
