import { useTranslation } from 'react-i18next';

import { wasPresent } from '#domain/groups/client-visits.js';
import { isStillPresent } from '#domain/groups/stays.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { ToggleRow } from '#src/components/toggle-row.jsx';
import { presenceLabel } from '#src/groups/group-words.js';
import { useMarkResident } from '#src/groups/use-mark-resident.js';
import { useServiceLine, useVisitWords } from '#src/visits/use-visit-words.js';

/** One Resident: a box to tick and, once it is ticked, her times and the ways to change them. */
export function ResidentCard({ resident }) {
  const { t } = useTranslation();
  const words = useVisitWords();
  const { visit, attendance } = resident;
  const { clientName: name, programId, serviceCode } = visit;
  const service = useServiceLine({ programId, serviceCode });
  const { isRunning, tick, leaveOrReturn, edit } = useMarkResident(resident);
  const isHere = isStillPresent(visit.stays);
  const move = t(isHere ? 'groups:left' : 'groups:returned');

  return (
    <Card>
      <ToggleRow checkbox label={name} value={wasPresent(visit)} onChange={tick} />
      {wasPresent(visit) ? (
        <>
          <Column gap="xs">
            <Text tabular>{presenceLabel(t, words, visit)}</Text>
            <Text variant="detail">{service}</Text>
          </Column>
          <Row wrap>
            {isRunning ? (
              <Button
                compact
                icon={isHere ? 'exit-run' : 'home-import-outline'}
                label={`${move}: ${name}`}
                title={move}
                variant="outline"
                onPress={leaveOrReturn}
              />
            ) : null}
            <Button
              compact
              label={`${t('common:edit')}: ${name}`}
              title={t('common:edit')}
              variant="clear"
              onPress={edit}
            />
          </Row>
        </>
      ) : null}
      {attendance ? (
        <>
          <FlagList compact flags={attendance.flags ?? []} />
          <SyncBadge record={attendance} />
        </>
      ) : null}
    </Card>
  );
}
