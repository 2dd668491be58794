import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useClientName } from '#src/clients/use-client-name.js';
import { ToldFields } from '#src/components/events/told-fields.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { toldSchema } from '#src/events/event-form.js';
import { useSaveTold } from '#src/events/use-save-told.js';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useServices } from '#src/hooks/use-services.js';

/** Edits only who was told of an event, since that list grows for days. */
export function EventToldScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t('fields:name.told');

  return (
    <WithOriginal entity={params.entity} params={params} title={title}>
      {(event) => <ToldForm event={event} title={title} />}
    </WithOriginal>
  );
}

function ToldForm({ event, title }) {
  const saveTold = useSaveTold();
  const form = useAppForm({
    draftKey: `eventTold/${event.id}`,
    schema: z.object({ told: toldSchema(useServices().clock) }),
    defaultValues: { told: event.told },
    onSave: ({ told }) => saveTold(event, told),
  });
  const list = useFieldArray({ control: form.control, name: 'told' });

  return (
    <FormScreen form={form} subtitle={useClientName(event.clientId)} title={title}>
      <ToldFields control={form.control} list={list} />
    </FormScreen>
  );
}
