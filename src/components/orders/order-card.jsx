import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drug-label.js';
import { versionAt } from '#domain/order-versions.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { doseLabel } from '#src/components/medications/describe.js';
import { SyncBadge, useStandingLabel } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

import { changeWords } from './change-words.js';
import { scheduleWords } from './schedule-words.js';

const TONES = { draft: 'warning', active: 'success', upcoming: 'primary' };

export const isWithdrawn = ({ source }) => Boolean(source?.status) && source.status !== 'active';

export function OrderCard({ order, state, now, onPress }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(order);
  const format = useFormat();
  const version = versionAt(order, now);
  const last = order.versions.at(-1);
  const drug = drugLabel(version ?? order.source);
  const dose = version ? doseLabel(format, version) : order.source.dosageText;
  const details = [
    version && scheduleWords(t, format, version),
    version?.instructions,
    version?.purpose && t('medications:facts.purpose', { purpose: version.purpose }),
    version?.prescriber && t('orders:list.prescriber', { name: version.prescriber }),
    last !== version &&
      last?.effectiveFrom > now &&
      t('orders:list.changes', {
        when: format.dateTime(last.effectiveFrom),
        changes: changeWords(t, format, version, last),
      }),
  ].filter(Boolean);
  const warning = isWithdrawn(order) && !version?.stopped && t('orders:withdrawn');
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
