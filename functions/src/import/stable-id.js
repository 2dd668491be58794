import { hash } from 'node:crypto';

// The same source gives the same id, so an import that runs twice, or from two phones at once, makes each record once.
export const stableId = (...parts) => hash('sha256', JSON.stringify(parts)).slice(0, 24);
