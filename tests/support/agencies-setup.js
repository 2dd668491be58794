import { afterAll } from 'vitest';

import { deleteMadeAgencies } from './made-agencies.js';

afterAll(deleteMadeAgencies);
