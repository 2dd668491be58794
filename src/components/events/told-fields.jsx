import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MOST_TOLD, PARTIES } from '#domain/events/events.js';
import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Select } from '#src/components/select.jsx';
import { Text } from '#src/components/text.jsx';
import { thisMinute } from '#src/events/event-form.js';
import { partyLabel } from '#src/events/event-words.js';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useServices } from '#src/hooks/use-services.js';

/** A form's list of who was told and when. `list` is what `useFieldArray` gives for `told`. */
export function ToldFields({ control, list: { fields, append, remove } }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const add = (party) => append({ party, name: null, at: thisMinute(clock) }, { shouldFocus: false });

  return (
    <>
      {fields.map(({ id, party }, index) => (
        <Card key={id}>
          <Row between>
            <Text level={3} style={styles.shrink} variant="strong">
              {partyLabel(t, party)}
            </Text>
            <IconButton
              icon="close"
              label={t('events:told.remove', { party: partyLabel(t, party) })}
              onPress={() => remove(index)}
            />
          </Row>
          <DateTimeField control={control} label={t('events:told.when')} name={`told.${index}.at`} />
          <TextField
            control={control}
            label={t('fields:name.name')}
            name={`told.${index}.name`}
            optional={party !== 'someoneElse'}
          />
        </Card>
      ))}
      <Select
        disabled={fields.length >= MOST_TOLD}
        label={t('fields:name.told')}
        options={PARTIES.map((value) => ({ value, label: partyLabel(t, value) }))}
        placeholder={t('events:told.add')}
        searchable={false}
        value={null}
        onChange={add}
      />
    </>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
