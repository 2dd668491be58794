import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '#src/components/layout/column.jsx';
import { TextField } from '#src/forms/text-field.jsx';

import { DrugSuggestions } from './drug-suggestions.jsx';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** The order editor's drug and strength. A suggestion fills in both and the RxNorm code, and any text may be typed instead. */
export function DrugFields({ form: { control, getValues, setValue }, dictionary }) {
  const { t } = useTranslation();
  // The name as it was last typed, until a product is chosen or she goes on to the strength.
  const [typed, setTyped] = useState('');
  const field = (name) => ({ control, name, label: t(`orders:field.${name}`) });
  const set = (name, value) => setValue(name, value, AS_TYPED);

  // The first search and the first look-up each build an index, which should not hold up a key.
  useEffect(() => {
    dictionary?.suggestDrugs('aspirin');
    dictionary?.ingredientsOf('aspirin');
  }, [dictionary]);

  // A code that was chosen for one product must not go out in reports with another.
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
