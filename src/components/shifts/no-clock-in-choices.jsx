import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { useShiftDetails } from '#src/shifts/use-shift-details.js';

import { CallWorkerButton } from './call-worker-button.jsx';
import { VisitLinks } from './visit-links.jsx';

/** What a supervisor can do in Review about a shift without a clock-in, short of closing it as missed. */
export function NoClockInChoices({ item: { record: shift, userId, flags } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const worker = useRecordsById('users').get(userId);
  const details = useShiftDetails(shift.id);
  const needsCover = useNow() < shift.endAt && flags.includes('noClockIn');
  const go = (route) => () => navigation.navigate(route, { shiftId: shift.id });

  return (
    <Column>
      <CallWorkerButton userId={userId} variant="primary" />
      {worker && !worker.phone ? <Text color="muted">{t('missed:noPhone', { name: worker.displayName })}</Text> : null}
      {worker ? null : <Text color="muted">{t('missed:nobody')}</Text>}
      {needsCover ? (
        <Button
          icon="account-search-outline"
          title={t('missed:findCover')}
          variant="outline"
          onPress={go(routes.shiftCover)}
        />
      ) : null}
      <Button title={t('missed:seeShift')} variant="outline" onPress={go(routes.shift)} />
      <VisitLinks {...details} />
      <Text variant="detail">{t('missed:ifWorked')}</Text>
    </Column>
  );
}
