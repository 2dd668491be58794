import mapValues from 'lodash/mapValues.js';
import union from 'lodash/union.js';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { withStop, withVersion } from '#domain/orders/order-versions.js';
import { isSupervisor } from '#domain/records/access.js';
import { correction } from '#domain/visits/corrections.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { clientFormSchema, clientFormValues, mergeClientDraft } from '#src/clients/client-form.js';
import { draftOf, rebaseDraft } from '#src/forms/draft.js';
import { dropDraft, keepDraft, selectDraft } from '#src/store/drafts.js';

import { PROGRAMS } from '../rig/world.js';
import { careWork } from './care-work.js';
import { create, edit, pickRecord } from './ledger.js';

// Both supervisors work on one client, so that their changes cross.
const WALTER = { where: ({ clientId }) => clientId === 'walter' };
const DRAFT = 'client/walter';

async function typeAllergy(turn) {
  const client = await pickRecord(turn, 'clients', WALTER);

  if (!client) return;

  const blank = clientFormValues(client);
  const allergyText = [...client.allergies, turn.world.random.id()].join('\n');

  await turn.device.dispatch(keepDraft(DRAFT, draftOf(blank, { ...blank, allergyState: 'listed', allergyText })));
}

// Reopens the client editor on a draft and saves it, as the form does. All that she typed is the draft's last allergy.
async function saveDraft(turn, draft) {
  const added = draft.typed.allergyText.split('\n').at(-1);

  function submittedFor(original) {
    const blank = clientFormValues(original);
    const { typed } = rebaseDraft(draft, blank, { merge: mergeClientDraft });

    return clientFormSchema({ original, clients: [], today: turn.world.today() }).parse({ ...blank, ...typed });
  }

  await edit(turn, 'clients', WALTER, ({ allergies }) => ({ allergies: union(allergies, [added]) }), submittedFor);
  await turn.device.dispatch(dropDraft(DRAFT));
}

const tasks = {
  correctVisit: (turn) =>
    edit(turn, 'visits', {}, (visit) => {
      const { random } = turn.world;
      const start = visitSpan(visit).start - random.between(1, 90) * MINUTE;

      return correction(
        { start, end: start + random.between(60, 600) * MINUTE },
        { userId: turn.user.id, reason: random.id() },
      );
    }),

  removeVisit: (turn) => edit(turn, 'visits', {}, () => ({ deleted: true })),

  async editClient(turn) {
    const { random } = turn.world;

    for (let left = random.between(1, 2); left > 0; left -= 1)
      await edit(turn, 'clients', WALTER, ({ allergies }) =>
        random.pick([
          { allergies: [...allergies, random.id()] },
          { allergies: allergies.slice(1) },
          { firstName: random.id() },
        ]),
      );
  },

  workOnDraft(turn) {
    const draft = selectDraft(turn.device.state(), DRAFT);

    return draft ? saveDraft(turn, draft) : typeAllergy(turn);
  },

  moveClient: (turn) => edit(turn, 'clients', {}, () => ({ programIds: [turn.world.random.pick(PROGRAMS)] })),

  changeOrder(turn) {
    const { device, world } = turn;
    const fields = { dose: world.random.between(1, 40), instructions: world.random.id() };

    return edit(turn, 'medOrders', WALTER, (order) => ({
      versions: withVersion(order, fields, device.now(), world.server.agency.timezone),
    }));
  },

  stopOrder: (turn) => edit(turn, 'medOrders', WALTER, (order) => ({ versions: withStop(order, turn.device.now()) })),

  holdOrder: (turn) =>
    create(turn, 'holds', {
      clientId: 'walter',
      kind: 'hold',
      orderId: 'walter-order',
      endAt: turn.device.now() + 30 * HOUR,
    }),
};

/** These actions for supervisors alone. A caregiver who draws one does `instead`. */
export const bySupervisors = (actions, instead) =>
  mapValues(actions, (action) => (turn) => (isSupervisor(turn.user) ? action : instead)(turn));

export const officeWork = bySupervisors(tasks, careWork.editText);
