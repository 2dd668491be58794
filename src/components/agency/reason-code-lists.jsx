import { useTranslation } from 'react-i18next';

import { Section } from '#src/components/layout/section.jsx';
import { Text } from '#src/components/text.jsx';
import { TextField } from '#src/forms/text-field.jsx';

/** The fields of the agency's settings in which its two lists of reason codes are typed or pasted. */
export function ReasonCodeLists({ control }) {
  const { t } = useTranslation();

  return (
    <Section title={t('agency:reasonCodes.title')}>
      <Text variant="detail">{t('agency:reasonCodes.explain')}</Text>
      {['correctionCodes', 'missedVisitCodes'].map((name) => (
        <TextField key={name} multiline optional control={control} label={t(`fields:name.${name}`)} name={name} />
      ))}
    </Section>
  );
}
