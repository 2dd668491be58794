import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { isSupervisor } from '#domain/records/access.js';
import { selectAccount } from '#src/store/storage-slice.js';

const selectWithRole = createSelector([selectAccount], (account) => ({
  ...account,
  isSupervisor: isSupervisor(account.user),
}));

/** The signed-in `user`, her `agency`, and `isSupervisor`. */
export const useAccount = () => useSelector(selectWithRole);
