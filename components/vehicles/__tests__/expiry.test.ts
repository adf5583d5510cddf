import { formatExpiryTitle, getExpiryStatus, listDueExpiries } from '../expiry';

const TODAY = '2027-03-15';

function buildVehicle(fields) {
  return { plate: 'SGX1234A', roadTaxExpiry: null, insuranceExpiry: null, ...fields };
}

function listRoadTaxExpiries(roadTaxExpiry: string | null) {
  return listDueExpiries([buildVehicle({ roadTaxExpiry })], TODAY);
}

test.each([
  ['2027-03-14', 'Expired', 'error'],
  ['2027-03-15', 'Expires today', 'warning'],
  ['2027-03-16', '1 day left', 'warning'],
  ['2027-04-14', '30 days left', 'warning'],
])('an expiry on %s has the badge %j', (date, label, tone) => {
  expect(listRoadTaxExpiries(date).map(getExpiryStatus)).toEqual([{ label, tone }]);
});

test.each([
  ['2025-01-01', 'Road tax has expired'],
  ['2027-03-15', 'Road tax expires today'],
  ['2027-03-16', 'Road tax expires tomorrow'],
  ['2027-03-22', 'Road tax expires in 7 days'],
])('an expiry on %s has the title %j', (date, expectedTitle) => {
  expect(listRoadTaxExpiries(date).map(formatExpiryTitle)).toEqual([expectedTitle]);
});

test.each(['2027-04-15', null])('an expiry of %s is not due', (date) => {
  expect(listRoadTaxExpiries(date)).toEqual([]);
});

test('due dates of every vehicle and kind are listed earliest first', () => {
  const vehicles = [
    buildVehicle({ plate: 'E1', roadTaxExpiry: '2027-04-01', insuranceExpiry: '2027-03-20' }),
    buildVehicle({ plate: 'E2', insuranceExpiry: '2027-03-01' }),
  ];

  const names = listDueExpiries(vehicles, TODAY).map(
    ({ vehicle, kind }) => `${vehicle.plate} ${kind.label}`,
  );

  expect(names).toEqual(['E2 Insurance', 'E1 Insurance', 'E1 Road tax']);
});

test('a date is due also with its reminder off', () => {
  const vehicle = buildVehicle({ roadTaxExpiry: TODAY, remindRoadTax: false });

  expect(listDueExpiries([vehicle], TODAY)).toHaveLength(1);
});
