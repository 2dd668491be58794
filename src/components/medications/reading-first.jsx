import { useTranslation } from 'react-i18next';

import { READING_CONCERNS } from '#domain/medications/dose-readings.js';
import { measuresOf } from '#domain/readings/reading-types.js';
import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ReadingFields } from '#src/components/readings/reading-fields.jsx';
import { Text } from '#src/components/text.jsx';
import { isBlank } from '#src/forms/schema.js';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { holdWords } from '#src/orders/rule-words.js';
import { readingLabel, valueLabel } from '#src/readings/reading-words.js';

import { ConcernList } from './concern-list.jsx';
import { RulingNotice } from './ruling-notice.jsx';

/**
 * Asks for the readings that an order needs, and says what the order makes of them. `dose` is from `useDoseForm`, and `warnings`
 * are the concerns at the top of the form.
 */
export function ReadingFirst({
  dose: { form, values, version, step, expired, concerns, freshReading },
  warnings,
  client,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { types, typed, ruling } = step;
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

  // On a small screen the ruling is below the fold, so the last field that is filled in is scrolled to the top.
  const scrollToRuling = () => form.frames.reveal(measuresOf(typed.at(-1).readingType).slice(-1));

  if (types.length === 0) return null;

  return (
    <Section gap="md" title={t('dosing:reading.title')}>
      {expired ? (
        <Notice
          announce
          message={t('dosing:reading.expired.message', {
            readings: expired.readings.map((reading) => readingLabel(t, reading)).join(', '),
            time: format.time(expired.at),
          })}
          title={t('dosing:reading.expired.title')}
          tone="warning"
        />
      ) : null}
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
        <RulingNotice
          key={JSON.stringify(typed)}
          hasWarnings={warnings.length > 0}
          readings={typed}
          ruling={ruling}
          version={version}
          onAppear={scrollToRuling}
        />
      )}
      <ConcernList concerns={concerns.filter(({ name }) => READING_CONCERNS.includes(name))} version={version} />
    </Section>
  );
}
