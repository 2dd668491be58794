import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { subjectOf } from '#domain/records/record-subject.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { ChangeLines } from '#src/components/standing/change-lines.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { SERVER_OUTDATED } from '#src/errors/coded-error.js';
import { useAction } from '#src/hooks/use-action.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { failureKey } from '#src/i18n/sync-failure-key.js';
import { useMayOpen, useOpenRecord } from '#src/records/use-open-record.js';
import { useSubjectWords } from '#src/review/use-subject-words.js';
import { discardRefused, retryRefused } from '#src/store/sync-status.js';

function Heading({ entity, record }) {
  const { title, what } = useSubjectWords()(entity, subjectOf(entity, record));

  return <Text variant="strong">{joinWithDots([title, what])}</Text>;
}

export function UnsentCard({ work }) {
  const { t } = useTranslation();
  const { entity, record, refused, lastError } = work;
  const whatNext = lastError === SERVER_OUTDATED ? t('versions:server.whatNext') : t('sync:waiting');

  return (
    <Card>
      <Heading entity={entity} record={record} />
      <Byline at={record.updatedAt} record={{ ...record, sync: refused ? 'refused' : 'pending' }} />
      {refused ? (
        <Refusal work={work} />
      ) : (
        <Text>{[lastError && t(failureKey(lastError)), whatNext].join(' ').trim()}</Text>
      )}
    </Card>
  );
}

function Refusal({ work: { entity, record, lastError } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const open = useOpenRecord();
  const mayOpen = useMayOpen()(entity, record);
  const retry = useAction(() => dispatch(retryRefused()));
  const discard = useAction(async () => {
    const question = {
      title: t('sync:discard.title'),
      message: t('sync:discard.message'),
      confirmLabel: t('sync:discard.confirm'),
    };

    if (await confirm({ ...question, danger: true })) await dispatch(discardRefused(record.id));
  });

  return (
    <>
      <Text>{t([`sync:refusal.${lastError}`, 'versions:unknown.refusal'])}</Text>
      <RecordFields record={record} />
      <Row wrap>
        {mayOpen ? (
          <Button compact title={t('sync:open')} variant="outline" onPress={() => open(entity, record)} />
        ) : null}
        <Button compact busy={retry.busy} title={t('common:retry')} variant="outline" onPress={retry.run} />
        <Button compact title={t('sync:discard.action')} variant="dangerOutline" onPress={discard.run} />
      </Row>
    </>
  );
}

export function SetAsideCard({ conflict }) {
  const { t } = useTranslation();
  const { entity, record, recordId, cause, changes } = conflict;

  return (
    <Card>
      <Heading entity={entity} record={record} />
      <Byline record={{ ...conflict, id: recordId }} />
      <Text>{t(`sync:setAside.${cause}`)}</Text>
      <ChangeLines changes={changes} label={t('standing:notYetApplied')} />
    </Card>
  );
}
