import { useTranslation } from 'react-i18next';

import { hasEnded, openPeriod } from '#domain/payroll/pay-periods.js';
import { DAILY_AUDIT_ICON } from '#src/billing/billing-words.js';
import { Chip } from '#src/components/chip.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { useReviewEvents } from '#src/review/use-review-events.js';
import { useHasSchedule } from '#src/shifts/use-has-schedule.js';
import { SHIFTS_ICON } from '#src/shifts/use-shift-words.js';
import { useWaitingMemberCount } from '#src/team/use-waiting-member-count.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

export function AgencyScreen({ navigation }) {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const open = useReviewEvents().records.length;
  const waiting = useWaitingMemberCount();
  const hasSchedule = useHasSchedule();
  const today = useToday();
  const payIsDue = Boolean(agency.payroll) && hasEnded(openPeriod(agency), today);

  function link(name, icon, { badge, params } = {}) {
    const [title, detail] = [t(`team:hub.titles.${name}`), t(`team:hub.details.${name}`)];

    return (
      <ListRow
        detail={detail}
        icon={icon}
        label={[title, detail, badge]}
        right={badge ? <Chip label={badge} tone="warning" /> : null}
        title={title}
        onPress={() => navigation.navigate(routes[name], params)}
      />
    );
  }

  return (
    <Screen subtitle={agency.name} title={t('team:hub.title')}>
      <RowGroup>
        {link('review', 'clipboard-alert-outline', { badge: open > 0 && t('team:hub.open', { count: open }) })}
        {link('schedule', SHIFTS_ICON)}
        {link('team', 'account-group-outline', { badge: waiting > 0 && t('team:hub.waiting', { count: waiting }) })}
      </RowGroup>
      <Section title={t('team:hub.setUp')}>
        <RowGroup>
          {link('programs', 'shape-outline')}
          {link('importFile', 'file-import-outline')}
          {link('agencySettings', 'tune-variant')}
        </RowGroup>
      </Section>
      <Section title={t('team:hub.records')}>
        <RowGroup>
          {link('timeHistory', 'calendar-clock-outline', { params: { userId: EVERYONE } })}
          {link('events', 'alarm-light-outline')}
          {hasSchedule ? link('missedVisits', 'calendar-remove-outline') : null}
          {link('payroll', 'cash-clock', { badge: payIsDue && t('payroll:state.ready') })}
          {link('dailyAudit', DAILY_AUDIT_ICON)}
          {link('billing', 'receipt-text-outline')}
          {link('reports', 'file-chart-outline')}
          {link('auditTrail', 'history')}
        </RowGroup>
      </Section>
    </Screen>
  );
}
