import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { serviceOption } from '#domain/clients/service-names.js';
import { foldName } from '#domain/typing/fold-text.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Select } from '#src/components/select.jsx';

/**
 * Chooses a visit's client, program, location and service code. `choice`, `options` and `missing` are from
 * `completeChoice`. `onChange` gets the whole choice, and `showErrors` shows an error on the missing field.
 * `hidden` lists the fields that cannot change.
 */
export function VisitPicker({ choice, options, missing, showErrors, hidden = [], onChange }) {
  const { t } = useTranslation();
  const program = options.programs.find(({ id }) => id === choice.programId);
  const lists = {
    clientId: options.clients.map((client) => ({ value: client.id, label: fullName(client), detail: client.recordNo })),
    ...(choice.clientId && {
      programId: options.programs.map(({ id, name }) => ({ value: id, label: name })),
      locationId: options.locations.map(({ id, label, address }) => ({ value: id, label, detail: address })),
    }),
    ...(options.serviceCodes.length > 0 && {
      serviceCode: options.serviceCodes.map((code) => serviceOption(program, code)),
    }),
  };

  function errorOf(field) {
    if (lists[field].length === 0) return t(`clock:picker.none.${field}`);

    return showErrors && missing === field ? t(`clock:picker.missing.${field}`) : undefined;
  }

  // Choosing another client clears the rest, so that the previous client's program and service code are not carried
  // over.
  const choose = (field, value) =>
    onChange({ ...((field !== 'clientId' || value === choice.clientId) && choice), [field]: value });

  return Object.entries(omit(lists, hidden)).map(([field, list]) => (
    <FieldFrame key={field} error={errorOf(field)} label={t(`clock:picker.label.${field}`)}>
      <Select
        disabled={list.length === 0}
        invalid={Boolean(errorOf(field))}
        label={t(`clock:picker.label.${field}`)}
        options={sortBy(list, ({ label }) => foldName(label))}
        searchable={field === 'clientId' ? true : undefined}
        value={choice[field]}
        onChange={(value) => choose(field, value)}
      />
    </FieldFrame>
  ));
}
