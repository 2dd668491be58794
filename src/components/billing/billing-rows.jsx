import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DAILY_AUDIT_ICON, linesLabel, unitsLabel } from '#src/billing/billing-words.js';
import { fixScreens } from '#src/billing/fix-screens.js';
import { useDailyAudit } from '#src/billing/use-daily-audit.js';
import { useOwnPaperwork } from '#src/billing/use-own-paperwork.js';
import { ToDoRows } from '#src/components/home/to-do-rows.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

/** For Home: what this person can do so that visits can be billed. It takes no room while there is nothing. */
export function BillingRows() {
  const { agency, isSupervisor } = useAccount();

  if (!agency.billing) return null;

  return isSupervisor ? <OfficeRows /> : <PaperworkRows />;
}

function OfficeRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { findings, units, rebilling } = useDailyAudit({ onlyTotals: true }).view?.totals ?? {};

  if (!findings && !rebilling) return null;

  return (
    <RowGroup>
      {findings > 0 ? (
        <ListRow
          detail={t('billing:atStake', { units: unitsLabel(t, format, units) })}
          icon={DAILY_AUDIT_ICON}
          title={t('billing:findings', { count: findings, number: format.number(findings) })}
          onPress={() => navigation.navigate(routes.dailyAudit)}
        />
      ) : null}
      {rebilling > 0 ? (
        <ListRow
          detail={linesLabel(t, format, rebilling)}
          icon="file-refresh-outline"
          title={t('billing:rebilling.title')}
          onPress={() => navigation.navigate(routes.billing)}
        />
      ) : null}
    </RowGroup>
  );
}

function PaperworkRows() {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = useOwnPaperwork().map(({ id, problem, finding }) => {
    const [route, params] = fixScreens[problem](finding);

    return {
      id,
      when: 'later',
      icon: problem === 'noNote' ? 'file-sign' : 'draw',
      title: t(`billing:own.problem.${problem}`),
      detail: joinWithDots([finding.clientName, format.day(finding.day)]),
      route,
      params,
    };
  });

  return <ToDoRows heading={t('billing:own.title')} rows={rows} />;
}
