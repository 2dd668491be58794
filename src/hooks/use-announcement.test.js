import { act, createElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';

import { useAnnouncement, useAnnouncer } from './use-announcement.js';
import { ConcealedContext } from './use-concealed.js';

vi.mock('react-native', () => ({ AccessibilityInfo: { announceForAccessibility: vi.fn() } }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

function Speaker({ message }) {
  useAnnouncement(message);

  return null;
}

// What has been spoken after each of the steps, which are [message, concealed].
async function spokenAfter(...steps) {
  const speak = vi.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const spoken = [];
  let root;

  await act(async () => (root = create(null)));

  for (const [message, value] of steps) {
    await act(async () => root.update(createElement(ConcealedContext, { value }, createElement(Speaker, { message }))));
    spoken.push(speak.mock.calls.join(' '));
  }

  return spoken;
}

test('a message that appears under the lock is spoken at the unlock, and not again at the next', async () => {
  expect(await spokenAfter(['Sign', true], ['Sign', false], ['Sign', true], ['Sign', false])).toEqual([
    '',
    'Sign',
    'Sign',
    'Sign',
  ]);
});

test('a message that comes back is spoken again, and one that went under the lock never is', async () => {
  const spoken = await spokenAfter(['A', false], [null, false], ['A', false], ['B', true], [null, true], [null, false]);

  expect(spoken.at(-1)).toBe('A A');
});

test('the outcome of an action is not spoken if the app has locked since the action began', async () => {
  const speak = vi.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const announcers = [];
  const Actor = () => void announcers.push(useAnnouncer());
  const app = (value) => createElement(ConcealedContext, { value }, createElement(Actor));
  let root;

  await act(async () => (root = create(app(false))));
  announcers[0]('Clocked in');
  await act(async () => root.update(app(true)));
  announcers[0]('Dose saved');
  expect(speak.mock.calls).toEqual([['Clocked in']]);
});
