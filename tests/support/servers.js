import { connectAdmin } from '#dev/stack/admin.js';
import { testAddresses } from '#dev/stack/settings.js';

export const addresses = testAddresses;
export const { auth, db } = connectAdmin(addresses);
