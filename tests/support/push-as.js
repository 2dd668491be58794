import { newRecord } from '#domain/records/new-record.js';
import { randomId } from '#functions/records/stored.js';
import { creation, edit } from '#src/sync/changes.js';

// Sends single changes as this member's phone would, and gives the server's answer to each.
export function pushAs(agency, member) {
  async function send(item) {
    const { answers } = await agency.callAs(member, 'pushChanges', {
      userId: member.id,
      sentAt: Date.now(),
      items: [item],
    });

    return { ...answers[0], id: item.record.id };
  }

  return {
    create(entity, fields) {
      const record = newRecord(entity, fields, {
        id: randomId(),
        author: member,
        at: Date.now(),
        timezone: agency.timezone,
      });

      return send(creation(entity, record, { opId: randomId() }));
    },
    edit: (entity, original, changes, reason) =>
      send(edit(entity, original, changes, { opId: randomId(), now: Date.now(), reason })),
  };
}
