import { listAttentionItems } from '../attention';

// 10 January, 10 am in Singapore.
const NOW = new Date('2027-01-10T02:00:00Z');

function buildJob(id, status, fields = {}) {
  return { id, requestId: `request-${id}`, status, changeOrders: [], dropOffAt: null, ...fields };
}

function buildRequest(id, fields = {}) {
  return { id, status: 'open', quoteCount: 0, expiresAt: '2027-01-15T02:00:00Z', ...fields };
}

function listIds(jobs, requests = []) {
  return listAttentionItems(jobs, requests, NOW).map(({ id }) => id);
}

test('orders jobs and requests by urgency', () => {
  const jobs = [
    buildJob('unrated', 'collected', { collectedAt: '2027-01-09T02:00:00Z' }),
    buildJob('booked', 'booked'),
    buildJob('in-progress', 'in_progress'),
    buildJob('drop-off-today', 'booked', { dropOffAt: '2027-01-10T07:00:00Z' }),
    buildJob('ready', 'ready'),
    buildJob('extra-work', 'in_progress', { changeOrders: [{ status: 'pending' }] }),
  ];
  const requests = [
    buildRequest('no-quotes'),
    buildRequest('quoted', { quoteCount: 2 }),
    buildRequest('expiring', { quoteCount: 1, expiresAt: '2027-01-10T09:00:00Z' }),
  ];
  expect(listIds(jobs, requests)).toEqual([
    'extra-work',
    'ready',
    'expiring',
    'drop-off-today',
    'in-progress',
    'quoted',
    'no-quotes',
    'booked',
    'unrated',
  ]);
});

test('answered extra work is not urgent', () => {
  const job = buildJob('answered', 'in_progress', { changeOrders: [{ status: 'approved' }] });
  expect(listIds([job, buildJob('ready', 'ready')])).toEqual(['ready', 'answered']);
});

test("a drop-off after Singapore's midnight is not due today", () => {
  const job = buildJob('tomorrow', 'booked', { dropOffAt: '2027-01-10T16:30:00Z' });
  expect(listAttentionItems([job], [], NOW)[0].reason).toBe('booked');
});

test.each([
  ['cancelled', buildJob('a', 'cancelled')],
  [
    'rated',
    buildJob('a', 'collected', { collectedAt: '2027-01-09T02:00:00Z', rating: { stars: 5 } }),
  ],
  [
    'collected over a week ago',
    buildJob('a', 'collected', { collectedAt: '2027-01-02T02:00:00Z' }),
  ],
])('omits a job that was %s', (_, job) => {
  expect(listIds([job])).toEqual([]);
});

test('omits a cached request that has since expired', () => {
  expect(listIds([], [buildRequest('a', { expiresAt: NOW.toISOString() })])).toEqual([]);
});

test('omits a stale open request whose job is already known', () => {
  expect(listIds([buildJob('a', 'booked')], [buildRequest('request-a')])).toEqual(['a']);
});
