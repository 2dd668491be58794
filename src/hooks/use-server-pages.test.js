import { configureStore } from '@reduxjs/toolkit';
import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';

import { useServerPages } from './use-server-pages.js';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

// Pages of two numbers, from a server that answers only while the phone is online.
const readPage =
  (filter, last = 0) =>
  async (dispatch, getState) => {
    if (!getState().sync.online) throw new Error('Offline');

    return [last + 1, last + 2];
  };

async function openList(online) {
  const store = configureStore({ reducer: { sync: (sync = { online }, action) => action.sync ?? sync } });
  const shown = vi.fn(() => null);
  const List = () => shown(useServerPages(readPage, null, 2));

  await act(async () => create(createElement(Provider, { store }, createElement(List))));

  return {
    list: () => shown.mock.lastCall[0],
    setOnline: (value) => act(async () => store.dispatch({ type: 'connection', sync: { online: value } })),
  };
}

test('the pages that were read stay through an outage, and one that failed in it follows', async () => {
  const { list, setOnline } = await openList(true);

  await act(() => list().loadMore());
  await setOnline(false);
  expect(list()).toMatchObject({ records: [1, 2, 3, 4], failed: false });
  await act(() => list().loadMore());
  expect(list()).toMatchObject({ records: [1, 2, 3, 4], failed: true });
  await setOnline(true);
  expect(list()).toMatchObject({ records: [1, 2, 3, 4, 5, 6], failed: false });
});

test('a list that was opened offline is read once the connection is back', async () => {
  const { list, setOnline } = await openList(false);

  expect(list()).toMatchObject({ records: [], failed: true });
  await setOnline(true);
  expect(list()).toMatchObject({ records: [1, 2], failed: false });
});
