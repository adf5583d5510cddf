import fc from 'fast-check';

import { getSubjectPath, parsePushData } from '../subject';

const ID = '0198c0de-0000-7000-8000-000000000001';

test.each([
  [{ subjectType: 'request', subjectId: ID }, `/requests/${ID}`],
  [{ subjectType: 'job', subjectId: ID }, `/jobs/${ID}`],
  [{ subjectType: 'thread', subjectId: ID }, `/chats/${ID}`],
  [{ subjectType: 'vehicle', subjectId: ID }, `/vehicles/${ID}`],
  [{ subjectType: 'workshop', subjectId: ID }, `/workshops/${ID}`],
  [{ subjectType: 'open_requests' }, '/requests'],
])('a push about %j opens %s', (subject, expectedPath) => {
  const link = parsePushData({ notificationId: ID, ...subject });

  expect(link && getSubjectPath(link)).toBe(expectedPath);
});

test('a push with an unknown subject type opens nothing', () => {
  expect(parsePushData({ notificationId: ID, subjectType: 'invoice', subjectId: ID })).toBeNull();
});

test('a push whose subjectId is not an id opens nothing', () => {
  const property = fc.property(fc.string(), (subjectId) => {
    expect(parsePushData({ notificationId: ID, subjectType: 'job', subjectId })).toBeNull();
  });

  fc.assert(property, { seed: 1 });
});
