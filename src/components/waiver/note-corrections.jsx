import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { routes } from '#src/navigation/routes.js';
import { editRecord } from '#src/store/record-thunks.js';

/** A supervisor's ways to change what a sent note bills. Without its visit, a note can only be voided. */
export function NoteCorrections({ note, hasVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { id, day, clientId, voided } = note;
  const action = voided ? 'restore' : 'void';
  const { run } = useAction(async () => {
    const reason = await confirm({
      title: t(`waiver:voiding.${action}.title`),
      message: t(`waiver:voiding.${action}.message`),
      confirmLabel: t('review:confirm'),
      danger: !voided,
      reason: true,
    });

    if (reason)
      await dispatch(
        editRecord('waiverNotes', note, { voided: !voided, voidReason: voided ? null : reason }, { reason }),
      );
  });

  return (
    <Row wrap>
      {hasVisit && !voided ? (
        <Button
          compact
          title={t('waiver:correction.title')}
          variant="outline"
          onPress={() => navigation.navigate(routes.waiverCorrection, { id, day, clientId })}
        />
      ) : null}
      <Button
        compact
        title={t(`waiver:voiding.${action}.action`)}
        variant={voided ? 'outline' : 'dangerOutline'}
        onPress={run}
      />
    </Row>
  );
}
