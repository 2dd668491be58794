import { createContext, useContext } from 'react';

import { ownWork } from '#domain/standing/standing.js';

export const OwnWorkContext = createContext(ownWork({ conflicts: [], decisions: [] }));

export const useOwnWork = () => useContext(OwnWorkContext);
