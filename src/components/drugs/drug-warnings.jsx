import { useTranslation } from 'react-i18next';

import { ingredientNames } from '#domain/drugs/order-drugs.js';
import { WHOLE_DRUG } from '#domain/medications/dose-amounts.js';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useOrderValues } from '#src/drugs/use-order-values.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { versionWords } from '#src/orders/schedule-words.js';

import { AllergyReasons } from './allergy-reasons.jsx';

// Says what was checked and what could not be. It never calls a drug safe.
function CheckedFacts({ drug, client, dictionary }) {
  const { t } = useTranslation();
  const unknown = dictionary.unknownAllergies(client?.allergies);
  const facts = [
    t('drugs:contains', { ingredients: ingredientNames(drug).join(' + ') }),
    !client?.allergies && t('drugs:allergy.notRecorded'),
    unknown.length > 0 && t('drugs:allergy.unknown', { allergies: unknown.join('; ') }),
  ];

  return <Text variant="detail">{facts.filter(Boolean).join(' ')}</Text>;
}

/** What the dictionary says of the drug in the order editor. `checker` is from `useOrderCheck`. */
export function DrugWarnings({ form, checker: { check, client, dictionary, loading } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const values = useOrderValues(form);

  if (loading || !values.drugName.trim()) return null;

  const { drug, allergies, reasons, duplicates } = check(values);
  const needsReason = allergies.length > 0;
  const shared = [...new Set(duplicates.flatMap((other) => other.shared))].filter((name) => name !== WHOLE_DRUG);
  const lines = duplicates.map(({ version }) => `• ${versionWords(t, format, version)}`);

  return (
    <>
      {drug?.known ? (
        <CheckedFacts client={client} dictionary={dictionary} drug={drug} />
      ) : (
        <Notice
          icon="help-circle-outline"
          message={t('drugs:notChecked.inEditor')}
          title={t('drugs:notChecked.title')}
          tone="neutral"
        />
      )}
      {needsReason ? (
        <Notice
          announce
          message={t('drugs:allergy.matches', { allergies: allergies.join('; ') })}
          title={t('drugs:allergy.title')}
          tone="danger"
        />
      ) : null}
      <AllergyReasons reasons={reasons} />
      {needsReason || reasons.length > 0 ? (
        <TextField
          multiline
          control={form.control}
          hint={t('drugs:allergy.reasonHint')}
          label={needsReason ? t('drugs:allergy.reason') : t('drugs:allergy.newReason')}
          name="allergyReason"
          optional={!needsReason}
        />
      ) : null}
      {lines.length > 0 ? (
        <Notice
          message={[t('orders:editor.alsoOrdered'), ...lines].join('\n')}
          title={shared.length > 0 ? t('drugs:alreadyOrdered', { ingredients: shared.join(' + ') }) : undefined}
          tone="warning"
        />
      ) : null}
    </>
  );
}
