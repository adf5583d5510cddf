import fc from 'fast-check';

import {
  addLatestPage,
  addMessage,
  addOlderPage,
  emptyHistory,
  getLastSequence,
  hasGap,
  type History,
} from '../history';
import { buildMessage, buildPage, listRange } from './fixtures';

function listSequences(history: History) {
  return history.messages.map(({ sequence }) => sequence);
}

function loadHistory(firstSequence: number, lastSequence: number) {
  return addLatestPage(emptyHistory, buildPage(firstSequence, lastSequence), 0);
}

test('a message that arrives as both an ack and an event is stored once', () => {
  const history = addMessage(addMessage(loadHistory(1, 2), buildMessage(3)), buildMessage(3));

  expect(listSequences(history)).toEqual([1, 2, 3]);
});

test('a skipped sequence is a gap until its message arrives', () => {
  const history = addMessage(loadHistory(1, 2), buildMessage(4));

  expect(hasGap(history)).toBe(true);
  expect(hasGap(addMessage(history, buildMessage(3)))).toBe(false);
});

test('a latest page that reaches the loaded messages keeps them and their cursor', () => {
  const history = addLatestPage(loadHistory(3, 5), buildPage(6, 8), 5);

  expect(listSequences(history)).toEqual(listRange(3, 8));
  expect(history.olderCursor).toBe('3');
});

test('a latest page that does not reach the loaded messages replaces them', () => {
  const history = addLatestPage(loadHistory(1, 2), buildPage(6, 8), 2);

  expect(listSequences(history)).toEqual([6, 7, 8]);
  expect(history.olderCursor).toBe('6');
});

test('a latest page removes messages that were deleted on the server', () => {
  expect(listSequences(addLatestPage(loadHistory(1, 3), buildPage(1, 1), 3))).toEqual([1]);
});

test('a latest page keeps a message that arrived while it was loading', () => {
  const history = addMessage(loadHistory(1, 3), buildMessage(4));

  expect(listSequences(addLatestPage(history, buildPage(1, 3), 3))).toEqual([1, 2, 3, 4]);
});

test('an older page that arrives twice is added once', () => {
  const history = addOlderPage(loadHistory(4, 5), buildPage(2, 3), '4');

  expect(listSequences(addOlderPage(history, buildPage(2, 3), '4'))).toEqual([2, 3, 4, 5]);
});

test('after any mix of delivered, lost and paged messages, syncing and scrolling up gives each once', () => {
  const pageSize = 3;
  const steps = fc.array(fc.constantFrom('deliver', 'lose', 'repeat', 'sync', 'scroll'), {
    maxLength: 60,
  });
  fc.assert(
    fc.property(steps, (stepNames) => {
      let history = emptyHistory;
      let messageCount = 0;
      const getPage = (lastSequence: number) =>
        buildPage(Math.max(1, lastSequence - pageSize + 1), lastSequence);
      const sync = () => addLatestPage(history, getPage(messageCount), getLastSequence(history));
      const scroll = (cursor: string) => addOlderPage(history, getPage(Number(cursor) - 1), cursor);

      for (const stepName of stepNames) {
        if (stepName === 'deliver' || stepName === 'lose') messageCount += 1;
        if (stepName === 'deliver') history = addMessage(history, buildMessage(messageCount));
        if (stepName === 'repeat' && messageCount > 1)
          history = addMessage(history, buildMessage(messageCount - 1));
        if (stepName === 'sync') history = sync();
        if (stepName === 'scroll' && history.olderCursor) history = scroll(history.olderCursor);
      }
      history = sync();
      while (history.olderCursor) history = scroll(history.olderCursor);

      expect(listSequences(history)).toEqual(listRange(1, messageCount));
    }),
    { seed: 4, numRuns: 500 },
  );
});
