import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { parseShiftId } from '#domain/shifts/shift-ids.js';
import { shiftLength } from '#domain/shifts/shifts.js';
import { GettingThere } from '#src/components/about/getting-there.jsx';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { MyShiftCard } from '#src/components/shifts/my-shift-card.jsx';
import { ReplyNotice } from '#src/components/shifts/reply-notice.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { routes } from '#src/navigation/routes.js';
import { useMyShifts } from '#src/shifts/use-my-shifts.js';
import { useShiftReply } from '#src/shifts/use-shift-reply.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';

/** One shift as its worker sees it. `userId` is set when a reply opens it, and says whose reply that is. */
export function MyShiftScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { shiftId, userId = user.id } = params;
  const { day } = parseShiftId(shiftId);
  const { shifts, loading, complete, downloading } = useMyShifts({ from: day, to: day, withOpen: true });
  const shift = shifts.find(({ id }) => id === shiftId);
  // Only a supervisor can open another person's reply, and she sees its shift as the schedule has it.
  const isAnothers = userId !== user.id;

  useEffect(() => {
    if (isAnothers) navigation.replace(routes.shift, { shiftId });
  }, [isAnothers, navigation, shiftId]);

  function withoutShift() {
    if (loading || isAnothers) return <Loading />;
    if (!complete) return <NotDownloaded downloading={downloading} />;

    return (
      <EmptyState icon="calendar-remove-outline" message={t('myWeek:gone.message')} title={t('myWeek:gone.title')} />
    );
  }

  return shift && !loading ? <MyShift shift={shift} /> : <Screen title={t('myWeek:shift')}>{withoutShift()}</Screen>;
}

function MyShift({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const service = useShiftWords().service(shift);
  const action = useShiftReply(shift, now);
  const reason = shift.state === 'calledOut' && shift.reply.reason;

  return (
    <Screen
      footer={action ? <Button {...action} /> : null}
      subtitle={format.longDay(shift.day)}
      title={t('myWeek:shift')}
    >
      <ReplyNotice now={now} shift={shift} />
      <RecordStanding record={shift.reply} />
      <MyShiftCard now={now} shift={shift} />
      <RowGroup>
        <ValueRow label={t('myWeek:service')} value={service} />
        <ValueRow label={t('myWeek:length')} value={format.duration(shiftLength(shift))} />
        {reason ? <ValueRow label={t('myWeek:yourReason')} value={reason} /> : null}
      </RowGroup>
      <GettingThere clientId={shift.clientId} locationId={shift.locationId} />
    </Screen>
  );
}
