import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drug-label.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { useFieldWords } from '#src/components/records/use-field-words.js';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { slotParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

import { HANDOVER_DAYS, useHandover } from './use-handover.js';

const FIRST_SHOWN = 4;

const order = { icon: 'prescription', place: ({ clientId }) => [routes.orders, { clientId }] };
const slot = { icon: 'pill-off', place: (one) => [routes.administration, slotParams(one)] };
const own = (icon, route) => ({ icon, place: ({ id, day, clientId }) => [route, { id, day, clientId }] });

const KINDS = {
  orderAdded: order,
  orderChanged: order,
  orderStopped: order,
  missed: slot,
  omitted: slot,
  refused: own('pill-off', routes.dose),
  asNeeded: own('pill', routes.dose),
  incident: own('alert-outline', routes.incident),
  note: {
    icon: 'note-text-outline',
    place: ({ clientId }) => [routes.client, { clientId, screen: routes.clientNotes }],
  },
};

export function SinceLastVisit({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { describe } = useFieldWords();
  const { news, leftAt, loading, cutShort, complete, downloading } = useHandover(visit);
  const [whole, setWhole] = useState(false);
  const shown = whole ? news : news.slice(0, FIRST_SHOWN);

  function row({ kind, at, record, version }) {
    const name = version ? drugLabel(version) : (record.drugName ?? record.type ?? record.authorName);
    const more = record.versions
      ? describe('versions', record.versions)
      : (record.text ?? record.refusalReason ?? record.prnReason);

    return (
      <ListRow
        key={record.id}
        detail={[format.dateTime(at), more && truncate(more, { length: 140 })].filter(Boolean).join(' · ')}
        icon={KINDS[kind].icon}
        title={t(`profile:handover.kind.${kind}`, { name })}
        onPress={() => navigation.navigate(...KINDS[kind].place(record))}
      />
    );
  }

  if (loading || (complete && !leftAt && news.length === 0)) return null;

  return (
    <Section title={leftAt ? t('profile:handover.title') : t('profile:handover.firstVisit')}>
      {news.length > 0 ? (
        <RowGroup>
          {shown.map(row)}
          {shown.length < news.length ? (
            <ListRow
              icon="dots-horizontal"
              title={t('profile:handover.more', { number: news.length - shown.length })}
              onPress={() => setWhole(true)}
            />
          ) : null}
        </RowGroup>
      ) : null}
      {complete && news.length === 0 ? (
        <Text color="muted">{t('profile:handover.nothing', { time: format.dateTime(leftAt) })}</Text>
      ) : null}
      {cutShort ? <Text variant="detail">{t('profile:handover.cutShort', { days: HANDOVER_DAYS })}</Text> : null}
      {complete ? null : <NotDownloaded downloading={downloading} />}
    </Section>
  );
}
