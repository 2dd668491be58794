import { parseSlotId } from '#domain/medications/slot-ids.js';
import { routes } from '#src/navigation/routes.js';
import { readRecords } from '#src/store/queries.js';

// By the first part of a draft's key: the form's screen, and the entity that the id in the key may belong to.
const FORMS = {
  addendum: [routes.waiverAddendum, 'waiverNotes'],
  client: [routes.clientEditor, 'clients'],
  dose: [routes.doseEditor, 'medAdmins'],
  followUp: [routes.followUp, 'medAdmins'],
  goal: [routes.goalEditor, 'goals'],
  hold: [routes.holdEditor, 'holds'],
  incident: [routes.incidentEditor, 'incidents'],
  location: [routes.locationEditor, 'locations'],
  note: [routes.noteEditor, 'notes'],
  omission: [routes.omission, 'omissions'],
  order: [routes.orderEditor, 'medOrders'],
  program: [routes.programEditor, 'programs'],
  timeCorrection: [routes.timeCorrection, 'visits'],
  timeRequest: [routes.timeRequest, 'visits'],
  waiver: [routes.waiverNoteEditor, 'waiverNotes'],
};

export const kindOfDraft = ({ key }) => key.split('/')[0];

/**
 * Finds the screen of a draft from storage format 1, which kept only the draft's key. The part after the slash is
 * "new", a failed clock-in's time, or the id of a client, a slot, an as-needed order or the edited record. Gives null
 * if the phone no longer has that record.
 */
export const findDraftScreen = (key) => async (dispatch) => {
  const [kind, id] = key.split('/');
  const [name, entity] = FORMS[kind];
  const find = async (where, wanted) => (await dispatch(readRecords(where))).find((record) => record.id === wanted);

  if (id === 'new') return { name };
  if (kind === 'timeRequest' && /^\d+$/.test(id)) return { name, params: { known: { inAt: Number(id) } } };
  if (kind !== 'client' && (await find('clients', id))) return { name, params: { clientId: id } };

  const { orderId = id, day } = parseSlotId(id);
  const order = ['dose', 'omission'].includes(kind) && (await find('medOrders', orderId));

  if (order) {
    const params = { clientId: order.clientId, orderId, slotId: day && id, day };

    return { name: kind === 'dose' ? routes.administration : name, params };
  }

  const record = await find(entity, id);

  return record ? { name, params: { id, day: record.day, clientId: record.clientId } } : null;
};
