import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { incidentFlags } from '#domain/behavior/behavior.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { OnCallNotice } from '#src/components/records/on-call-notice.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

export function IncidentScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { user, isSupervisor } = useAccount();
  const clientName = useClientName(params.clientId);
  const result = useRecord('incidents', params);
  const incident = result.record;
  const title = t('fields:entity.incidents');

  const withdraw = useAction(async () => {
    const question = {
      title: t('behavior:withdraw.question'),
      message: t('behavior:withdraw.message'),
      confirmLabel: t('behavior:withdraw.confirm'),
    };
    const reason = await confirm({ ...question, danger: true, reason: true });

    if (!reason) return;

    await dispatch(editRecord('incidents', incident, { deleted: true }, { reason }));
    toast(t('behavior:withdraw.done'));
    navigation.goBack();
  });

  if (!incident) return <MissingRecord result={result} title={title} />;

  const flags = incidentFlags(incident);
  const edit = (
    <Button
      icon="pencil-outline"
      title={t('common:edit')}
      variant="outline"
      onPress={() => navigation.navigate(routes.incidentEditor, params)}
    />
  );

  return (
    <Screen footer={isSupervisor || incident.userId === user.id ? edit : null} subtitle={clientName} title={title}>
      {flags.length > 0 ? <OnCallNotice flags={flags} record={incident} /> : null}
      <RecordStanding record={incident} />
      <Byline record={incident} />
      <RecordFields record={incident} />
      <ChangeHistory record={incident} />
      {isSupervisor ? (
        <Button
          busy={withdraw.busy}
          title={t('behavior:withdraw.action')}
          variant="dangerOutline"
          onPress={withdraw.run}
        />
      ) : null}
    </Screen>
  );
}
