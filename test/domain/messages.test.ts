import fc from 'fast-check';
import { createId } from '../../src/domain/ids';
import {
  buildMessageListItems,
  deriveDirectThreadId,
  getBodyLength,
} from '../../src/domain/messages';
import { buildMessage } from '../support/team';

const [orgId, dana, marcus] = [createId(), createId(), createId()];

function buildItems(...rows) {
  return buildMessageListItems(
    rows.map(([senderId, sentAt, status = 'sent']) =>
      buildMessage('thread', senderId, { sentAt, status }),
    ),
  );
}

test('a direct thread has the same id whoever starts it', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.uuid(), (first, second) => {
      expect(deriveDirectThreadId(orgId, [first, second])).toBe(
        deriveDirectThreadId(orgId, [second, first]),
      );
    }),
    { seed: 8 },
  );
});

test('getBodyLength counts an emoji once', () => {
  expect(getBodyLength('🩺ok')).toBe(3);
});

test('a date separator starts each local day, not each UTC day', () => {
  const items = buildItems(
    [dana, '2026-10-20T23:00:00.000Z'],
    [dana, '2026-10-21T01:00:00.000Z'],
    [dana, '2026-10-21T05:00:00.000Z'],
  );

  expect(items.map(item => item.isFirstOfDay)).toEqual([true, false, true]);
});

test('a message that failed yesterday adds no separator after today', () => {
  const items = buildItems(
    [marcus, '2026-10-21T15:00:00.000Z'],
    [dana, '2026-10-20T15:00:00.000Z', 'failed'],
    [dana, '2026-10-21T16:00:00.000Z', 'queued'],
  );

  expect(items.map(item => item.isFirstOfDay)).toEqual([true, false, false]);
});

test('a run ends at a pause or another sender', () => {
  const items = buildItems(
    [dana, '2026-10-20T15:00:00.000Z'],
    [dana, '2026-10-20T15:01:00.000Z'],
    [dana, '2026-10-20T15:30:00.000Z'],
    [marcus, '2026-10-20T15:31:00.000Z'],
  );

  expect(items.map(item => item.isLastOfRun)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});
