import { useTranslation } from 'react-i18next';

import { Section } from '#src/components/layout/section.jsx';
import { Text } from '#src/components/text.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { overtimeRulesText } from '#src/pay/pay-words.js';

/** The daily thresholds in the agency's settings, under the `rules` that are saved. */
export function OvertimeFields({ control, rules }) {
  const { t } = useTranslation();
  const format = useFormat();
  const field = (name) => ({ control, name: `overtime.${name}`, label: t(`pay:overtime.field.${name}`) });

  return (
    <Section title={t('pay:overtime.title')}>
      <Text variant="detail">{t('pay:overtime.explain')}</Text>
      {rules?.length > 0 ? <Text>{overtimeRulesText(t, format, rules)}</Text> : null}
      <NumberField {...field('dailyAfter')} optional whole unit={t('pay:overtime.unit')} />
      <NumberField {...field('doubleAfter')} optional whole unit={t('pay:overtime.unit')} />
      <DateField {...field('from')} hint={t('pay:overtime.fromHint')} />
    </Section>
  );
}
