import { useTranslation } from 'react-i18next';

import { measuresOf } from '#domain/readings/reading-types.js';
import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ReadingFields } from '#src/components/readings/reading-fields.jsx';
import { Text } from '#src/components/text.jsx';
import { isBlank } from '#src/forms/schema.js';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useFormat } from '#src/hooks/use-format.js';
import { holdWords, rulingTitle, rulingWords } from '#src/orders/rule-words.js';
import { valueLabel } from '#src/readings/reading-words.js';

const TONES = { give: 'success', notNeeded: 'primary', heldByRule: 'danger', callNurse: 'danger' };

/** Asks for the readings that an order needs, and says what the order makes of them. `dose` is from `useDoseForm`. */
export function ReadingFirst({ dose: { form, values, version, step, freshReading }, client }) {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall(useAccount().agency.onCallPhone);
  const { types, ruling } = step;
  const { outcome } = ruling;

  function offerFresh(type) {
    const fields = measuresOf(type);
    const reading = fields.every((field) => isBlank(values[field])) && freshReading(type);
    const fill = () =>
      fields.forEach((field) => form.setValue(field, reading[field], { shouldDirty: true, shouldValidate: true }));

    return reading ? (
      <Button
        compact
        icon="history"
        title={t('dosing:reading.useFresh', { value: valueLabel(t, reading), time: format.time(reading.at) })}
        variant="outline"
        onPress={fill}
      />
    ) : null;
  }

  if (types.length === 0) return null;

  return (
    <Section gap="md" title={t('dosing:reading.title')}>
      {types.map((type) => (
        <Column key={type} gap="md">
          <ReadingFields client={client} control={form.control} readingType={type} />
          {offerFresh(type)}
        </Column>
      ))}
      {outcome === 'noReading' ? (
        <>
          {version.holdIf ? <Text variant="detail">{holdWords(t, version)}</Text> : null}
          {values.status === 'refused' ? null : (
            <ToggleField control={form.control} label={t('dosing:reading.cannot')} name="cannotMeasure" />
          )}
        </>
      ) : (
        <Notice
          announce
          action={outcome === 'callNurse' ? call : undefined}
          message={rulingWords(t, format, ruling, version)}
          title={rulingTitle(t, format, ruling, version)}
          tone={TONES[outcome]}
        />
      )}
    </Section>
  );
}
