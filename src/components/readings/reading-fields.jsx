import range from 'lodash/range.js';
import { useTranslation } from 'react-i18next';

import { MEASURES, measuresOf, STOOL_SIZES } from '#domain/readings/reading-types.js';
import { Pair } from '#src/components/layout/pair.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { rangeLabel } from '#src/readings/reading-words.js';

import { BloodSugarField } from './blood-sugar-field.jsx';

/**
 * The fields for the values of one type of reading, in any form. reading-form.js has their schema and starting values.
 *
 * @param {object} props
 * @param {object} props.control The form's `control`.
 * @param {string} props.readingType
 * @param {object} [props.client] Her limits are shown as hints.
 * @param {boolean} [props.autoFocus] Opens the keypad on the first measure.
 */
export function ReadingFields({ control, readingType, client, autoFocus }) {
  const { t } = useTranslation();
  const field = (name) => ({ control, name, label: t(`readings:field.${name}`) });

  if (readingType === 'bowel') {
    const sizes = STOOL_SIZES.map((value) => ({ value, label: t(`fields:value.${value}`) }));
    const types = range(1, 8).map((value) => ({ value, label: t(`readings:bristol.${value}`) }));

    return (
      <>
        <ChoiceField {...field('stoolSize')} optional options={sizes} />
        <ChoiceField {...field('stoolType')} optional options={types} />
      </>
    );
  }

  if (readingType === 'seizure') {
    return (
      <Pair>
        <NumberField {...field('minutes')} optional whole />
        <NumberField {...field('seconds')} optional whole />
      </Pair>
    );
  }

  const Field = readingType === 'glucose' ? BloodSugarField : NumberField;

  return measuresOf(readingType).map((name, index) => (
    <Field
      key={name}
      {...field(name)}
      autoFocus={Boolean(autoFocus) && index === 0}
      hint={rangeLabel(t, client, name)}
      unit={MEASURES[name].unit}
      whole={MEASURES[name].whole}
    />
  ));
}
