import { fileURLToPath } from 'node:url';

import { addressesFrom, DEFAULT_PORT } from '../addresses.js';

const TEST_PORT_OFFSET = 50;
const firstPort = Number(process.env.PORCHLIGHT_PORT || DEFAULT_PORT);

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const devAddresses = addressesFrom(firstPort);
export const testAddresses = addressesFrom(firstPort + TEST_PORT_OFFSET);
