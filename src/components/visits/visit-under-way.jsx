import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { UnitsNotice } from '#src/components/authorizations/units-notice.jsx';
import { ProfileRow } from '#src/components/clients/profile-row.jsx';
import { ResidentSwitch } from '#src/components/groups/resident-switch.jsx';
import { WhoIsHereRow } from '#src/components/groups/who-is-here-row.jsx';
import { HandoverCard } from '#src/components/handover/handover-card.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { VisitEntries } from '#src/components/pay/visit-entries.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useResidentInView } from '#src/groups/use-resident-in-view.js';
import { routes } from '#src/navigation/routes.js';
import { useClockOut } from '#src/visits/use-clock-out.js';
import { useEndWithoutPunch } from '#src/visits/use-end-without-punch.js';

import { RunningVisit } from './running-visit.jsx';
import { StillToRecord } from './still-to-record.jsx';
import { WithStillToRecord } from './with-still-to-record.jsx';

/** The Clock tab during a visit: the hand-over, the timer, what is still to record, and ways to correct the visit. */
export function VisitUnderWay({ visit }) {
  return (
    <WithStillToRecord visit={visit}>{(items) => <UnderWay stillToRecord={items} visit={visit} />}</WithStillToRecord>
  );
}

function UnderWay({ visit, stillToRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const endWithoutPunch = useEndWithoutPunch();
  const clockOut = useClockOut(visit, stillToRecord);
  const inView = useResidentInView(visit);
  const { shown, others, members } = inView;

  async function startAnother() {
    const clocksOut = await confirm({
      title: t('clock:oneAtATime'),
      message: t('clock:alreadyOpen'),
      confirmLabel: t('clock:clockOutOfThis'),
      cancelLabel: t('common:ok'),
    });

    if (clocksOut) await clockOut.press();
  }

  return (
    <>
      <ResidentSwitch {...inView} />
      <HandoverCard key={shown.clientId} housemates={others} visit={shown}>
        <RunningVisit visit={visit} />
        <WhoIsHereRow visit={visit} />
      </HandoverCard>
      <StillToRecord items={stillToRecord} />
      {[shown, ...others].map((one) => (
        <UnitsNotice key={one.clientId} service={one} whose={members.length > 1 ? one.clientName : undefined} />
      ))}
      <VisitEntries visit={visit} />
      <RowGroup>
        <ProfileRow clientId={shown.clientId} />
        <ListRow
          detail={t('clock:clockOutFirst')}
          icon="swap-horizontal"
          title={t('clock:startAnother')}
          onPress={startAnother}
        />
        <ListRow
          detail={t('clock:arrivedEarlier.hint')}
          icon="clock-start"
          title={t('clock:arrivedEarlier.action')}
          onPress={() => navigation.navigate(routes.timeRequest, { id: visit.id, day: visit.day })}
        />
        <ListRow
          detail={t('clock:end.hint')}
          icon="clock-edit-outline"
          title={t('clock:end.leftEarlier')}
          onPress={() => endWithoutPunch(visit)}
        />
      </RowGroup>
    </>
  );
}
