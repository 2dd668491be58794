import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { dosesOfDrug, totalInDayTo } from '#domain/medications/dose-limits.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { amountVaries } from '#domain/orders/ordered-amounts.js';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { amountLabel, doseLabel, limitsLabel, whenLabel } from '#src/medications/dose-words.js';

/** What to check against the pharmacy label before giving a dose, and when the drug was last given. */
export function DoseFacts({ context, version, entryId, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const doses = dosesOfDrug(context, version).filter(({ entry }) => entry.id !== entryId);
  const last = doses[0]?.entry;
  const nothing = context.complete ? t('medications:facts.neverGiven') : t('medications:facts.lastUnknown');
  const { total, uncounted } = totalInDayTo(doses, now);
  const amount = amountLabel(format, total, version.unit);
  const details = [
    amountVaries(version) && t(version.steps ? 'orders:taper.thisDose' : 'orders:varies.thisDose'),
    version.purpose && t('medications:facts.purpose', { purpose: version.purpose }),
    version.removeAfterHours && t('dosing:patch.words', { hours: format.number(version.removeAfterHours) }),
    version.prn && limitsLabel(t, format, version),
    version.prn &&
      last &&
      context.complete &&
      t('medications:facts.total', { amount: uncounted.length > 0 ? t('drugs:total.atLeast', { amount }) : amount }),
  ];

  return (
    <Card tone="primary">
      <Column gap="xs">
        <Text level={2} variant="heading">
          {drugLabel(version)}
        </Text>
        <Text color="primary" variant="figure">
          {doseLabel(format, version)}
        </Text>
        {instructionsOf(version) ? <Text>{instructionsOf(version)}</Text> : null}
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="detail">
            {detail}
          </Text>
        ))}
      </Column>
      <Text variant="label">
        {last
          ? t('medications:facts.lastGiven', {
              when: whenLabel(format, last.givenAt, today),
              ago: format.relative(last.givenAt, now),
              name: last.authorName,
              dose: [
                last.drugName !== version.drugName && last.drugName,
                amountLabel(format, last.doseGiven, last.unit),
              ]
                .filter(Boolean)
                .join(' '),
            })
          : nothing}
      </Text>
    </Card>
  );
}
