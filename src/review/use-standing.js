import { createContext, useContext } from 'react';

import { ownWork, standingOf } from '#domain/standing.js';

export const OwnWorkContext = createContext(ownWork({ conflicts: [], decisions: [] }));

export const useOwnWork = () => useContext(OwnWorkContext);

export const useStanding = (record) => standingOf(record, useOwnWork());
