import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { wasPresent } from '#domain/groups/client-visits.js';
import { isStillPresent } from '#domain/groups/stays.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { AskLeaverToSign } from '#src/components/signatures/ask-to-sign-button.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { ToggleRow } from '#src/components/toggle-row.jsx';
import { presenceLabel } from '#src/groups/group-words.js';
import { useMarkResident } from '#src/groups/use-mark-resident.js';
import { useServiceLine, useVisitWords } from '#src/visits/use-visit-words.js';

/** One Resident: a box to tick and, once it is ticked, her times and the ways to change them. */
export function ResidentCard({ resident }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const words = useVisitWords();
  const { visit, attendance } = resident;
  const { clientName: name, programId, serviceCode } = visit;
  const service = useServiceLine({ programId, serviceCode });
  const { isRunning, tick, leaveOrReturn, edit } = useMarkResident(resident);
  const isHere = isStillPresent(visit.stays);
  const move = t(isHere ? 'groups:left' : 'groups:returned');
  const isIn = wasPresent(visit);

  return (
    <Card contentStyle={styles.content}>
      <Row>
        <Column grow>
          <ToggleRow checkbox label={name} value={isIn} onChange={tick} />
        </Column>
        {isIn ? (
          <Button
            compact
            label={`${t('common:edit')}: ${name}`}
            title={t('common:edit')}
            variant="clear"
            onPress={edit}
          />
        ) : null}
      </Row>
      {isIn ? (
        <Row between wrap style={styles.details}>
          <Column gap="xs" style={styles.times}>
            <Text tabular>{presenceLabel(t, words, visit)}</Text>
            <Text variant="detail">{service}</Text>
            {attendance ? <SyncBadge record={attendance} /> : null}
          </Column>
          {isRunning ? (
            <Button compact label={`${move}: ${name}`} title={move} variant="outline" onPress={leaveOrReturn} />
          ) : null}
        </Row>
      ) : null}
      {isIn && isRunning && !isHere ? <AskLeaverToSign style={styles.details} visit={visit} /> : null}
      {attendance?.flags?.length > 0 ? (
        <Column style={styles.details}>
          <FlagList compact flags={attendance.flags} />
        </Column>
      ) : null}
    </Card>
  );
}

// The row with the box is a full touch target, so the card adds little room above and below it.
const useStyles = makeStyles(({ spacing }) => ({
  content: { gap: 0, paddingVertical: spacing.xs },
  details: { paddingBottom: spacing.sm },
  times: { flexShrink: 1 },
}));
