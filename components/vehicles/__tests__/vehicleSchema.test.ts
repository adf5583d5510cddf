import { toVehicleFormValues, toVehicleInput, vehicleSchema } from '../vehicleSchema';

function parseVehicle(fields) {
  return vehicleSchema.safeParse({ ...toVehicleFormValues(), plate: 'sgx 1234 a', ...fields });
}

test('a plate alone is a vehicle with both reminders on', () => {
  expect(parseVehicle({}).data).toMatchObject({
    plate: 'SGX1234A',
    remindRoadTax: true,
    remindInsurance: true,
  });
});

test.each([
  ['85,000', 85000],
  ['85000 km', 85000],
  ['', null],
])('the mileage %j is saved as %s', (text, expectedMileageKm) => {
  expect(parseVehicle({ mileageKm: text }).data?.mileageKm).toBe(expectedMileageKm);
});

test('a mileage with decimals is a field error', () => {
  expect(parseVehicle({ mileageKm: '85000.6' }).error?.issues).toMatchObject([
    { path: ['mileageKm'] },
  ]);
});

test('an unedited vehicle is saved unchanged', () => {
  const editableFields = {
    plate: 'SGX1234A',
    make: 'Toyota',
    model: 'Corolla',
    year: 2019,
    mileageKm: 0,
    roadTaxExpiry: '2027-03-15',
    insuranceExpiry: null,
    remindRoadTax: false,
    remindInsurance: true,
  };

  expect(toVehicleInput({ ...editableFields, id: 'vehicle-1', source: 'manual' })).toEqual(
    editableFields,
  );
});
