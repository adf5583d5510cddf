export function buildRecord(fields = {}) {
  return {
    id: 'record-1',
    vehicleId: 'vehicle-1',
    jobId: null,
    workshopId: null,
    date: '2026-08-14',
    workshopName: 'Eastside Auto',
    workDone: 'Four tyres',
    priceCents: 125_050,
    mileageKm: 76_020,
    warrantyUntil: null,
    ...fields,
  };
}

export function buildHistory(records, includesPrices = true) {
  const vehicle = {
    plate: 'SGX1234A',
    make: 'Toyota',
    model: 'Corolla',
    year: 2019,
    mileageKm: null,
  };
  return { vehicle, records, includesPrices, exportDate: '2027-01-10' };
}
