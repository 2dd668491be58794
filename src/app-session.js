import memoize from 'lodash/memoize.js';

import { features } from './features.js';
import { createSession } from './session/session.js';

/**
 * The one session of this process. The screens and background runs share it, so a person's storage never has two owners
 * and her outbox never has two senders.
 */
export const sessionOf = memoize((services) => createSession(services, features));
