import { emptyConversation } from '@/store/conversations';

import { limitConversations, MAX_CACHED_JSON_LENGTH } from '../cacheLimit';
import { buildMessage, buildThread, listRange } from './fixtures';

/** Builds threads "1" to `threadCount`, each opened later than the one before. */
function buildConversations(threadCount: number, messageCount: number, body = 'Hello') {
  const messages = listRange(1, messageCount).map((sequence) => buildMessage(sequence, { body }));
  const history = { messages, syncedSequence: messageCount, olderCursor: null };
  return Object.fromEntries(
    listRange(1, threadCount).map((index) => [
      index,
      {
        ...emptyConversation,
        thread: buildThread(),
        history,
        openedAtMs: Date.UTC(2028, 0, index),
      },
    ]),
  );
}

test('keeps the 20 most recent threads', () => {
  const threadIds = Object.keys(limitConversations(buildConversations(25, 1)));

  expect(threadIds).toEqual(listRange(6, 25).map(String));
});

test('keeps the newest 50 messages of a thread', () => {
  const messages = limitConversations(buildConversations(1, 80))['1']?.history.messages;

  expect(messages?.map(({ sequence }) => sequence)).toEqual(listRange(31, 80));
});

test('drops the least recent threads to stay under the size limit', () => {
  const limited = limitConversations(buildConversations(20, 50, 'a'.repeat(2000)));

  expect(Object.keys(limited)).toEqual(['18', '19', '20']);
  expect(JSON.stringify(limited).length).toBeLessThan(MAX_CACHED_JSON_LENGTH);
});
