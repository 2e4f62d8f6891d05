import { MINUTE_MS } from '@kapsel/domain/common';
import { createThreadItems } from './threadItems';

const content = { type: 'text', text: 'Hello' };

function buildMessage(id: string, senderId: string, minute: number) {
  return { id, senderId, content, createdAt: minute * MINUTE_MS };
}

function createItems(state) {
  return createThreadItems({
    messages: [],
    outbox: [],
    userId: 'me',
    unreadSince: null,
    ...state,
  });
}

test('a stored message replaces its outbox entry', () => {
  const items = createItems({
    messages: [buildMessage('first', 'me', 0)],
    outbox: [{ id: 'first', content, createdAt: 0, status: 'failed' }],
  });

  expect(items).toMatchObject([{ id: 'first', outgoing: null }]);
});

test('a gap of 10 minutes gets a time label', () => {
  const messages = [0, 9, 19].map(minute =>
    buildMessage(`at-${minute}`, 'me', minute),
  );

  expect(createItems({ messages }).map(item => item.hasTimeLabel)).toEqual([
    true,
    false,
    true,
  ]);
});

test('only the first unread message of the other party is marked', () => {
  const messages = [
    buildMessage('read', 'other', 0),
    buildMessage('own', 'me', 1),
    buildMessage('firstUnread', 'other', 2),
    buildMessage('secondUnread', 'other', 3),
  ];

  const items = createItems({ messages, unreadSince: MINUTE_MS });

  expect(items.filter(item => item.isFirstUnread)).toMatchObject([
    { id: 'firstUnread' },
  ]);
});
