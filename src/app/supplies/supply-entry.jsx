import { useTranslation } from 'react-i18next';

import { isAboutWaste } from '#domain/supplies/witnesses.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { CountResult } from '#src/components/supplies/count-result.jsx';
import { WitnessNotice } from '#src/components/supplies/witness-notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { amountLabel } from '#src/medications/dose-words.js';

export function SupplyEntryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user, isSupervisor } = useAccount();
  const clientName = useClientName(params.clientId);
  const result = useRecord('supplyEntries', params);
  const entry = result.record;

  if (!entry) return <MissingRecord result={result} title={t('fields:entity.supplyEntries')} />;

  const { entryType, drugName, quantity, unit, notes, voided, voidReason } = entry;
  const mayVoid = isSupervisor || entry.userId === user.id;
  const isCount = entryType === 'count';
  const isHidden = isCount && !mayVoid;

  return (
    <Screen subtitle={clientName} title={t(`fields:value.${entryType}`)}>
      <Card>
        <Text variant="strong">{drugName}</Text>
        {isHidden ? (
          <Text color="muted">{t('supplies:result.hidden')}</Text>
        ) : (
          <Text tabular color={voided ? 'muted' : 'text'} variant="figure">
            {amountLabel(format, quantity, unit)}
          </Text>
        )}
        {notes && !isHidden ? <Text>{notes}</Text> : null}
        <Byline at={entry.at} record={entry} />
      </Card>
      {voided ? (
        <Notice
          icon="cancel"
          message={isHidden ? t('fields:name.voided') : t('medications:void.done', { reason: voidReason })}
          tone="neutral"
        />
      ) : null}
      {isCount && !isHidden && !voided ? <CountResult entry={entry} /> : null}
      {isAboutWaste(entry) && !voided ? <WitnessNotice entry={entry} /> : null}
      <RecordStanding record={entry} />
      {isHidden ? null : <ChangeHistory record={entry} />}
      {mayVoid && !voided ? <VoidButton entity="supplyEntries" message={t('supplies:void')} record={entry} /> : null}
    </Screen>
  );
}
