import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { reopenMissedVisit } from '#src/shifts/missed-visit-thunks.js';
import { useAwaitedWords } from '#src/shifts/use-awaited-words.js';
import { useToast } from '#src/toast/use-toast.js';

/** A missed visit with its reason. `onChanged` is called once the server has answered an undo. */
export function MissedVisitCard({ alert, onChanged }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const format = useFormat();
  const { client, worker, when } = useAwaitedWords()(alert);
  const { reason, reasonCode, authorName, at } = alert.resolution;
  const about = joinWithDots([client, when]);
  const undo = useAction(async () => {
    const question = { title: t('missed:undo.title'), message: t('missed:undo.message', { about }) };

    if (!(await confirm({ ...question, confirmLabel: t('missed:undo.confirm') }))) return;

    const { alerts } = await dispatch(reopenMissedVisit(alert)).finally(onChanged);

    toast(alerts[0].status === 'open' ? t('review:action.reopen') : t('review:action.notMissed'));
  });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{client}</Text>
        <Text variant="detail">{joinWithDots([worker, when])}</Text>
      </Column>
      <Column gap="xs">
        {reasonCode ? <Text variant="label">{t('agency:reasonCodes.line', reasonCode)}</Text> : null}
        <Text>{reason}</Text>
        <Text variant="detail">{t('missed:closedBy', { name: authorName, time: format.dateTime(at) })}</Text>
      </Column>
      <Row>
        <Button
          compact
          busy={undo.busy}
          label={`${t('common:undo')}: ${about}`}
          title={t('common:undo')}
          variant="outline"
          onPress={() => undo.run()}
        />
      </Row>
    </Card>
  );
}
