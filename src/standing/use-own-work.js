import { createContext, useContext } from 'react';

import { ownWork } from '#domain/standing/standing.js';

export const OwnWorkContext = createContext(ownWork({ conflicts: [], decisions: [] }));

/**
 * The user's changes that wait for a supervisor, and the decisions on her work: an OwnWork
 * (domain/standing/standing.js).
 */
export const useOwnWork = () => useContext(OwnWorkContext);
