import { useCallback, useContext } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CrossedFieldsContext } from './draft-notice.jsx';
import { isBlank } from './schema.js';
import { FieldFramesContext } from './use-field-frames.js';

/**
 * The props that every field takes.
 *
 * @typedef {object} FieldProps
 * @property {object} control The form's `control`.
 * @property {string} name
 * @property {string} label
 * @property {string} [hint]
 * @property {boolean} [optional] Says "Optional" beside the label. The schema decides whether a blank is allowed.
 * @property {(value: *) => void} [onChange] Is told of each new value.
 */

/**
 * Binds a field to its form, and splits its props into those of its frame and the `rest` for its control.
 * `explain(value)` may give a more exact message than the schema's.
 */
export function useField({ control, name, label, hint, optional, style, onChange, ...rest }, explain) {
  const { field, fieldState } = useController({ control, name });
  const views = useContext(FieldFramesContext);
  const { t } = useTranslation();
  const isCrossed = useContext(CrossedFieldsContext).split(',').includes(name.split('.')[0]);
  const { value, onBlur } = field;
  const error = fieldState.error && (explain?.(value) ?? messageFor(fieldState.error, value));

  const ref = useCallback(
    (view) => {
      if (view) views?.set(name, view);
      else views?.delete(name);
    },
    [name, views],
  );

  function change(next) {
    field.onChange(next);
    onChange?.(next);
  }

  return {
    value,
    change,
    onBlur,
    frame: { ref, label, hint: isCrossed ? t('drafts:crossed.field') : hint, optional, style, error },
    rest: { label, invalid: Boolean(error), ...rest },
  };
}

function messageFor(error, value) {
  const message = error.message ?? error.root?.message ?? 'validation:invalid';

  return message === 'validation:invalid' && isBlank(value) ? 'validation:required' : message;
}
