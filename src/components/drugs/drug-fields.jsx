import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '#src/components/layout/column.jsx';
import { TextField } from '#src/forms/text-field.jsx';

import { DrugSuggestions } from './drug-suggestions.jsx';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** The order editor's drug and strength. A suggestion fills in both and the RxNorm code, and any text may be typed instead. */
export function DrugFields({ form: { control, getValues, setValue }, dictionary }) {
  const { t } = useTranslation();
  // The text to suggest drugs for. It is cleared once a product is chosen or the strength field takes the focus.
  const [typed, setTyped] = useState('');
  const field = (name) => ({ control, name, label: t(`orders:field.${name}`) });
  const set = (name, value) => setValue(name, value, AS_TYPED);

  // The dictionary builds an index at its first search and at its first look-up. Both run now, so that neither delays
  // typing.
  useEffect(() => {
    dictionary?.suggestDrugs('aspirin');
    dictionary?.ingredientsOf('aspirin');
  }, [dictionary]);

  // An RxNorm code names one product. It is cleared once the name or strength no longer fits, or reports would name the
  // wrong drug.
  const dropOutdatedCode = useCallback(() => {
    if (dictionary && !dictionary.codeFits(getValues())) setValue('rxcui', '', AS_TYPED);
  }, [dictionary, getValues, setValue]);
  const stopSuggesting = useCallback(() => setTyped(''), []);

  function suggestFor(name) {
    setTyped(name);
    dropOutdatedCode();
  }

  function chooseName(name) {
    set('drugName', name);
    suggestFor(name);
  }

  function chooseProduct(product) {
    for (const name of ['drugName', 'strength', 'rxcui']) set(name, product[name] ?? '');
    stopSuggesting();
  }

  return (
    <>
      <Column gap="sm">
        <TextField {...field('drugName')} autoCorrect={false} onChange={suggestFor} />
        {dictionary && typed ? (
          <DrugSuggestions dictionary={dictionary} typed={typed} onName={chooseName} onProduct={chooseProduct} />
        ) : null}
      </Column>
      <TextField
        optional
        {...field('strength')}
        autoCapitalize="none"
        hint={t('orders:editor.strengthHint')}
        onChange={dropOutdatedCode}
        onFocus={stopSuggesting}
      />
    </>
  );
}
