import { TimeOutcome } from './time-outcome.jsx';
import { UnitsOutcome } from './units-outcome.jsx';

// For each entity, the component that shows what one decision would leave standing. Its props are the Review `item`, the
// server's present copy of the `record`, and the name of the `decision`.
export const OUTCOMES = { visits: TimeOutcome, timeRequests: TimeOutcome, waiverNotes: UnitsOutcome };
