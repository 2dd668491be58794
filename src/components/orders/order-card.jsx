import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { allergyReasonsOf, drugOf, unexplainedAllergies } from '#domain/drugs/order-drugs.js';
import { importWarning } from '#domain/orders/imported-order.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { doseLabel } from '#src/medications/dose-words.js';
import { changeWords } from '#src/orders/change-words.js';
import { scheduleWords } from '#src/orders/schedule-words.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

const TONES = { draft: 'warning', active: 'success', upcoming: 'primary' };

/** `alike` is, for an imported draft, a running order that may be the same prescription. */
export function OrderCard({ order, alike, state, now, onPress }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(order);
  const format = useFormat();
  const version = versionAt(order, now);
  const last = order.versions.at(-1);
  const named = version ?? order.source;
  const drug = drugLabel(named);
  const canBeGiven = state in TONES;
  const allergies = canBeGiven ? unexplainedAllergies(order, named) : [];
  const dose = version ? doseLabel(format, version) : order.source.dosageText;
  const details = [
    version && scheduleWords(t, format, version),
    version && instructionsOf(version),
    version?.purpose && t('medications:facts.purpose', { purpose: version.purpose }),
    version?.prescriber && t('orders:list.prescriber', { name: version.prescriber }),
    last !== version &&
      last?.effectiveFrom > now &&
      t('orders:list.changes', {
        when: format.dateTime(last.effectiveFrom),
        changes: changeWords(t, format, version, last),
      }),
    canBeGiven && !drugOf(order, named)?.known && t('drugs:notChecked.short'),
    ...allergyReasonsOf(order, named).map(({ allergy }) => t('drugs:allergy.explained', { allergy })),
  ].filter(Boolean);
  const warning = [
    importWarning(order) && !version?.stopped && t(`orders:importWarning.${importWarning(order)}`),
    alike && t('orders:importWarning.alike', { drug: drugLabel(alike.versions.at(-1)) }),
    allergies.length > 0 && t('drugs:allergy.onCard', { allergies: allergies.join('; ') }),
  ]
    .filter(Boolean)
    .join('\n');
  const stateLabel = t(`orders:state.${state}`);

  return (
    <Card label={[drug, dose, ...details, warning, stateLabel, standing]} onPress={onPress}>
      <Text variant="heading">{drug}</Text>
      {dose ? <Text>{dose}</Text> : null}
      {details.length > 0 ? <Text variant="detail">{details.join('\n')}</Text> : null}
      {warning ? (
        <Text color="danger" variant="label">
          {warning}
        </Text>
      ) : null}
      <Row between wrap>
        <Chip label={stateLabel} tone={TONES[state]} />
        <SyncBadge record={order} />
      </Row>
    </Card>
  );
}
