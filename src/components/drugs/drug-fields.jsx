import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '#src/components/layout/column.jsx';
import { TextField } from '#src/forms/text-field.jsx';

import { DrugSuggestions } from './drug-suggestions.jsx';

/** The order editor's drug and strength. A suggestion fills in both and the RxNorm code, and any text may be typed instead. */
export function DrugFields({ form: { control, getValues, setValue }, dictionary }) {
  const { t } = useTranslation();
  // The name as it was last typed, until a product is chosen or she goes on to the strength.
  const [typed, setTyped] = useState('');
  const field = (name) => ({ control, name, label: t(`orders:field.${name}`) });
  const set = (name, value) => setValue(name, value, { shouldDirty: true, shouldValidate: true });

  // The first search builds the dictionary's index, which should not hold up a key.
  useEffect(() => void dictionary?.suggestDrugs('aspirin'), [dictionary]);

  // A code that was chosen for one product must not go out in reports with another.
  function dropOutdatedCode() {
    if (dictionary && !dictionary.codeFits(getValues())) set('rxcui', '');
  }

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
    setTyped('');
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
        onFocus={() => setTyped('')}
      />
    </>
  );
}
