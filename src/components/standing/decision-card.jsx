import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useMayOpen, useOpenRecord } from '#src/records/use-open-record.js';
import { useSubjectWords } from '#src/review/use-subject-words.js';
import { markDecisionsSeen } from '#src/standing/own-work.js';

import { DecisionNotice } from './decision-notice.jsx';

/** A supervisor's decision in a list, with the name of its record and a button to open that record. */
export function DecisionCard({ decision, unseen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useOpenRecord();
  const { id, entity, subject, changes } = decision;
  const { title, what, when } = useSubjectWords()(entity, subject);
  const about = joinWithDots([title, what, when]);
  const markSeen = useAction(() => dispatch(markDecisionsSeen([id])));
  // A new record that was turned down (its `changes` have an id) has no screen to open.
  const opens = useMayOpen()(entity, subject) && !changes?.id;
  // Others in the house can see Home, so a decision on a report of abuse shows its words only once it is opened.
  const [discreet, setDiscreet] = useState(entity === 'abuseReports');

  return (
    <DecisionNotice about={about} decision={decision} discreet={discreet}>
      <Row wrap>
        {unseen ? (
          <Button
            compact
            label={`${t('standing:gotIt')}: ${about}`}
            title={t('standing:gotIt')}
            variant="outline"
            onPress={markSeen.run}
          />
        ) : null}
        {opens || discreet ? (
          <Button
            compact
            label={`${t('sync:open')}: ${about}`}
            title={t('sync:open')}
            variant="outline"
            onPress={() => (opens ? open(entity, subject) : setDiscreet(false))}
          />
        ) : null}
      </Row>
    </DecisionNotice>
  );
}
