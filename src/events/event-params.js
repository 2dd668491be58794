import { entityOfEvent } from '#domain/events/events.js';

/** The route params that name a serious event or a report of abuse. */
export const eventParams = (event) => ({
  entity: entityOfEvent(event),
  id: event.id,
  day: event.day,
  clientId: event.clientId,
});
