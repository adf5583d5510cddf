import { buildPostSchema, getDefaultValues, NEW_VEHICLE_ID } from '../post/postValues';

const COROLLA = { id: 'corolla', plate: 'SGA4137A', make: 'Toyota', model: 'Corolla' };
const PLATE_ONLY = { id: 'plate-only', plate: 'SGX1234A', make: null, model: null };

function getInvalidFields(vehicle, fields = {}) {
  const values = {
    ...getDefaultValues(vehicle ? [vehicle] : [], {}),
    category: 'brakes',
    description: 'Grinding when braking.',
    ...fields,
  };
  const { error } = buildPostSchema(vehicle).safeParse(values);
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('buildPostSchema', () => {
  test('a complete vehicle needs no details', () => {
    expect(getInvalidFields(COROLLA)).toEqual([]);
  });

  test('a vehicle with only a plate needs its make and model', () => {
    expect(getInvalidFields(PLATE_ONLY)).toEqual(['make', 'model']);
  });

  test('an empty form reports every field at once', () => {
    const invalidFields = getInvalidFields(undefined, { category: '', description: '' });
    expect(invalidFields).toEqual(['plate', 'make', 'model', 'category', 'description']);
  });
});

describe('getDefaultValues', () => {
  test('selects the vehicle that the link names', () => {
    expect(getDefaultValues([COROLLA, PLATE_ONLY], { vehicleId: 'plate-only' }).vehicleId).toBe(
      'plate-only',
    );
  });

  test('Post again offers to add a deleted vehicle instead of selecting another', () => {
    const vehicle = { plate: 'SMK882T', make: 'Honda', model: 'Vezel' };
    expect(
      getDefaultValues([COROLLA], { sourceRequest: { vehicleId: null, vehicle } }),
    ).toMatchObject({
      vehicleId: NEW_VEHICLE_ID,
      ...vehicle,
    });
  });

  test('Post again finds a vehicle that was deleted and added again', () => {
    const sourceRequest = { vehicleId: null, vehicle: { plate: COROLLA.plate } };
    expect(getDefaultValues([PLATE_ONLY, COROLLA], { sourceRequest }).vehicleId).toBe('corolla');
  });
});
