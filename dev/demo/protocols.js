import { dayOf } from '#domain/calendar/days.js';
import { withVersion } from '#domain/orders/order-versions.js';

import { TIMEZONE } from '../seed/people.js';

// Invented plans for invented people. They are not medical advice.
const STEPS = {
  jose: {
    seizureSteps: [
      {
        minute: 0,
        text: 'Turn him on his side and cushion his head. Put nothing in his mouth.',
        spanish: 'Póngalo de lado y protéjale la cabeza. No le ponga nada en la boca.',
      },
      {
        minute: 3,
        text: 'Fetch the red pouch from the medicine cabinet.',
        spanish: 'Traiga la bolsa roja del botiquín.',
      },
      { minute: 5, text: 'Give his midazolam spray.', spanish: 'Dele su aerosol de midazolam.', orderId: 'midazolam' },
      { minute: 6, text: 'Call 911, then on-call.', spanish: 'Llame al 911 y luego a la guardia.' },
    ],
  },
  eleanor: {
    lowSugarSteps: [
      {
        text: 'If she can swallow, give her half a cup of juice.',
        spanish: 'Si puede tragar, dele media taza de jugo.',
      },
      { text: 'Check her sugar again in 15 minutes.', spanish: 'Mídale el azúcar otra vez en 15 minutos.' },
      {
        text: 'If it is still low, call on-call. If she is hard to wake, call 911.',
        spanish: 'Si sigue baja, llame a la guardia. Si cuesta despertarla, llame al 911.',
      },
    ],
  },
  mei: {
    bowelSteps: [
      {
        text: 'Offer stewed prunes, and take a short walk with her.',
        spanish: 'Ofrézcale ciruelas cocidas y camine un poco con ella.',
      },
      { text: 'Tell the nurse today.', spanish: 'Avise hoy a la enfermera.' },
    ],
  },
};

const RESCUE = {
  ...{ drugName: 'Midazolam', dose: 5, unit: 'mg', route: 'nasal', purpose: 'A seizure of 5 minutes' },
  ...{ times: [], prn: true, maxPerDay: 10, prescriber: 'Dr. Helen Marsh' },
};

// Written the day after José's long seizure.
export async function addProtocols({ agency, members, time }) {
  const at = time(11, '14:00');
  const written = { author: members.dana, at };
  const versions = withVersion(null, { ...RESCUE, startDate: dayOf(at, TIMEZONE) }, at, TIMEZONE);

  await agency.add('medOrders', { id: 'midazolam', clientId: 'jose', versions }, written);
  for (const client of await agency.all('clients'))
    if (STEPS[client.id]) await agency.edit('clients', client, STEPS[client.id], written);
}
