import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ABUSE } from '#domain/events/events.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { kindOfDraft } from '#src/drafts/draft-screens.js';
import { useDraftDrug } from '#src/drafts/use-draft-drug.js';
import { useDraftScreen } from '#src/drafts/use-draft-screen.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { dropDraft } from '#src/store/drafts.js';

// The free-text fields of all forms, which the card quotes. Other fields are ids, times and choices that only their
// form can show.
const FREE_TEXT_FIELDS = [
  ...['firstName', 'lastName', 'name', 'label', 'address', 'title', 'drugName', 'instructions', 'allergyText'],
  ...[
    'type',
    'antecedent',
    'behavior',
    'consequence',
    'text',
    'activities',
    'response',
    'taskName',
    'taskDetails',
    'whatHappened',
    'actionTaken',
  ],
  ...['reaction', 'refusalReason', 'prnReason', 'varianceReason', 'reason', 'notes'],
];
const EXCERPT_LENGTH = 160;

export function DraftCard({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const screen = useDraftScreen(draft);
  const kind = kindOfDraft(draft);
  const clientName = useClientName(screen?.params?.[kind === 'client' ? 'id' : 'clientId']);
  const drug = useDraftDrug(screen);
  const [whole, setWhole] = useState(false);
  const title = joinWithDots([t(`drafts:kind.${kind}`), clientName, drug]);
  // An omission's `reason` is the code of a choice and not free text, so it is not quoted.
  const fields = FREE_TEXT_FIELDS.filter((field) => draft.typed[field] && !(kind === 'omission' && field === 'reason'));
  const words = fields.map((field) => draft.typed[field]).join('\n');
  // Others may see the screen, so a report of abuse shows its words only on request.
  const isHidden = !whole && (draft.typed.eventType ?? draft.madeOn?.eventType) === ABUSE;
  const isCut = !whole && words.length > (isHidden ? 0 : EXCERPT_LENGTH);

  const discard = useAction(async () => {
    const question = { title: t('drafts:discard'), message: title, confirmLabel: t('common:form.discard') };

    if (await confirm({ ...question, danger: true })) await dispatch(dropDraft(draft.key));
  });

  return (
    <Card>
      <Text variant="strong">{title}</Text>
      {draft.keptAt ? (
        <Text variant="detail">{t('drafts:typedAt', { time: format.dateTime(draft.keptAt) })}</Text>
      ) : null}
      {words && !isHidden ? (
        <Text selectable numberOfLines={isCut ? 3 : undefined}>
          {words}
        </Text>
      ) : null}
      {screen === null ? (
        <Text color="warning" variant="detail">
          {t('drafts:cannotOpen')}
        </Text>
      ) : null}
      <Row wrap>
        {screen ? (
          <Button
            compact
            label={`${t('drafts:open')}, ${title}`}
            title={t('drafts:open')}
            onPress={() => navigation.navigate(screen.name, screen.params)}
          />
        ) : null}
        {isCut ? <Button compact title={t('drafts:readAll')} variant="outline" onPress={() => setWhole(true)} /> : null}
        <Button
          compact
          label={`${t('common:form.discard')}, ${title}`}
          title={t('common:form.discard')}
          variant="dangerOutline"
          onPress={discard.run}
        />
      </Row>
    </Card>
  );
}
