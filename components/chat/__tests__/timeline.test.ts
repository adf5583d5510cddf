import { buildMessage } from '@/services/chat/__tests__/fixtures';

import { buildTimeline } from '../timeline';

const OWN = { senderId: 'motorist', senderRole: 'motorist' } as const;
const QUEUED = {
  clientId: 'client-1',
  threadId: 'thread',
  body: 'Hello',
  photoReference: null,
  failure: null,
};

function buildItems(overrides) {
  return buildTimeline({
    messages: [],
    queuedMessages: [],
    user: { id: 'motorist', role: 'motorist' },
    otherPartyReadSequence: 0,
    today: '2027-03-15',
    ...overrides,
  });
}

test('a day starts at midnight in Singapore', () => {
  const sentTimes = ['2027-03-14T15:00:00Z', '2027-03-14T15:59:00Z', '2027-03-14T16:01:00Z'];
  const items = buildItems({
    messages: sentTimes.map((sentAt, index) => buildMessage(index + 1, { sentAt })),
  });

  expect(items.map((item) => item.separatorDate)).toEqual(['2027-03-14', null, '2027-03-15']);
});

test('an unsent message after an older day starts today', () => {
  const messages = [buildMessage(1, { sentAt: '2027-03-10T02:00:00Z' })];

  expect(buildItems({ messages, queuedMessages: [QUEUED] })[1].separatorDate).toBe('2027-03-15');
});

test("one sender's messages within five minutes share one time", () => {
  const sentTimes = ['2027-03-15T02:00:00Z', '2027-03-15T02:04:00Z', '2027-03-15T02:10:00Z'];
  const items = buildItems({
    messages: sentTimes.map((sentAt, index) => buildMessage(index + 1, { sentAt })),
  });

  expect(items.map((item) => item.captionTime)).toEqual([null, sentTimes[1], sentTimes[2]]);
});

test.each([
  [1, 'sent'],
  [2, 'read'],
])(
  'with the other side at sequence %d, only the last own message shows "%s"',
  (otherPartyReadSequence, status) => {
    const messages = [buildMessage(1, OWN), buildMessage(2, OWN), buildMessage(3)];

    expect(buildItems({ messages, otherPartyReadSequence }).map((item) => item.status)).toEqual([
      null,
      status,
      null,
    ]);
  },
);

test('a message keeps its key when it is stored', () => {
  const [queuedItem] = buildItems({ queuedMessages: [QUEUED] });
  const [storedItem] = buildItems({ messages: [buildMessage(1, OWN)] });

  expect(storedItem.key).toBe(queuedItem.key);
});

test("a colleague's message is on the user's side and marked", () => {
  const [item] = buildItems({
    messages: [buildMessage(1)],
    user: { id: 'owner', role: 'workshop' },
  });

  expect(item).toMatchObject({ isOwnSide: true, isFromColleague: true });
});
