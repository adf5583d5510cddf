/** Returns a booked job with the fields that the rules read. */
export function buildJob(fields = {}) {
  return {
    status: 'booked',
    changeOrders: [],
    dropOffAt: null,
    estimatedReadyAt: null,
    revisedReadyAt: null,
    timeline: [{ status: 'booked', actorRole: 'motorist', movedAt: '2027-01-09T01:12:00Z' }],
    ...fields,
  };
}
