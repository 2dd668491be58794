import { derivedDay } from '../records/parents.js';
import { moveTo } from '../records/revise.js';

// In format 1 an incident kept its first day when its date was corrected.
export const incidentDaysStep = {
  title: 'Move incidents to the day on which they began',
  collection: 'incidents',

  async upgrade(unit, incident) {
    const day = await derivedDay(unit, 'incidents', incident);

    if (day !== incident.day) unit.put('incidents', { ...incident, ...moveTo(incident, day) });
  },
};
