import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { checklistLine } from '#domain/medications/checklist.js';
import { awaitsEntry } from '#domain/medications/slot-status.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

const schema = z.object({ ticks: z.array(z.unknown()) });

/**
 * The checklist for the doses at `scheduledAt`, out of a client's `slots` of that day. Ticks are a draft until they are
 * saved. `lines` are ChecklistLines, and `ready` the lines that a save would record.
 */
export function useChecklist({ context, slots, scheduledAt }) {
  const { t } = useTranslation();
  const { cipher, clock } = useServices();
  const { user } = useAccount();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const form = useAppForm({
    draftKey: `checklist/${context.client.id}/${scheduledAt}`,
    schema,
    defaultValues: { ticks: [] },
    after: 'stay',
    onSave: save,
  });
  const ticks = useWatch({ control: form.control, name: 'ticks' });
  // A ticked dose stays on the list even if its order has since moved it to another time.
  const isListed = (slot) => slot.scheduledAt === scheduledAt || ticks.some(({ slotId }) => slotId === slot.id);
  const listed = slots.filter(isListed);
  const lines = listed.map((slot) => checklistLine(slot, { context, listed, ticks, userId: user.id, now }));
  const ready = lines.filter(({ canTick, tick }) => canTick && tick);

  // After a save, the screen stays open if any dose on it is still to be recorded.
  async function save() {
    for (const { record } of ready) await dispatch(createRecord('medAdmins', record));
    toast(t('checklist:saved', { count: ready.length }));
    if (lines.every((line) => ready.includes(line) || !(line.tick || awaitsEntry(line.slot)))) navigation.goBack();
  }

  function setTicked({ record: { slotId, ordered } }, ticked) {
    const others = form.getValues('ticks').filter((tick) => tick.slotId !== slotId);
    const tick = { id: cipher.randomId(), slotId, givenAt: clock.now(), ordered };

    form.setValue('ticks', ticked ? [...others, tick] : others, { shouldDirty: true });
  }

  return { form, lines, ready, now, setTicked };
}
