import { formatServiceAreas } from '../serviceAreas';

const AREAS = Object.entries({
  Central: ['Bishan', 'Geylang', 'Novena', 'Outram', 'Rochor'],
  East: ['Bedok', 'Changi'],
}).flatMap(([region, names]) =>
  names.map((name) => ({
    id: name.toLowerCase(),
    name,
    region,
    lat: 1.3,
    lng: 103.8,
    aliases: [],
  })),
);

test.each([
  [AREAS.map(({ id }) => id), 'All of Singapore'],
  [['changi', 'bishan', 'bedok'], 'Bishan, East'],
  [['bishan', 'geylang', 'novena', 'outram'], '4 of 7 areas'],
  [[], null],
])('the areas %j read as %s', (chosenIds, expectedLabel) => {
  expect(formatServiceAreas(AREAS, chosenIds)).toBe(expectedLabel);
});
