import { useTranslation } from 'react-i18next';

import { WHOLE_DRUG } from '#domain/medications/dose-amounts.js';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { amountLabel, doseLabel, holdLabel, whenLabel } from '#src/medications/dose-words.js';

const MILD = ['earlyDose', 'doseDiffers', 'totalUnknown'];

/** A warning for each of `doseConcerns`, such as an allergy or an early dose. `version` is the order's version. */
export function ConcernList({ concerns, version }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return concerns.map(
    ({ name, other, nextAt, total, hold, omission, report, allergies, uncounted, ingredient, limits = version }) => (
      <Notice
        key={name}
        announce
        message={t(`medications:concern.${name}.message`, {
          when: (other || nextAt) && whenLabel(format, nextAt ?? other.givenAt, today),
          name: (other ?? omission ?? report)?.authorName,
          drug: (other ?? uncounted)?.drugName,
          allergies: allergies?.join('; '),
          hold: hold && holdLabel(t, hold),
          dose: doseLabel(format, version),
          hours: format.number(version.minIntervalHours),
          total: amountLabel(format, total, limits.unit),
          maximum: amountLabel(format, limits.maxPerDay, limits.unit),
        })}
        title={t(`medications:concern.${name}.title`)}
        tone={MILD.includes(name) ? 'warning' : 'danger'}
      >
        {ingredient && ingredient !== WHOLE_DRUG ? <Text>{t('drugs:total.byIngredient', { ingredient })}</Text> : null}
      </Notice>
    ),
  );
}
