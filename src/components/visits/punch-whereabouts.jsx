import { useTranslation } from 'react-i18next';

import { isAway } from '#domain/visits/punches.js';
import { whereaboutsField } from '#domain/visits/whereabouts.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';

import { WhereaboutsChoices } from './whereabouts-choices.jsx';

/** Where the worker says that she was at a punch away from the location. She alone can answer, or change her answer. */
export function PunchWhereabouts({ visit, punch, place }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const field = whereaboutsField(punch.side);
  const question = t(`clock:whereabouts.then.${punch.side}`);

  if (!visit[field] && !isAway(punch, place)) return null;

  return visit.userId === user.id && !visit.deleted ? (
    <FieldFrame label={question}>
      <WhereaboutsChoices label={question} savedKey="clock:whereabouts.saved" side={punch.side} visit={visit} />
    </FieldFrame>
  ) : (
    <RowGroup>
      <ValueRow
        label={t(`fields:name.${field}`)}
        value={visit[field] ? t(`fields:value.${visit[field]}`) : t('clock:whereabouts.unanswered')}
      />
    </RowGroup>
  );
}
