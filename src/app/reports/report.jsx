import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { reports } from '#domain/reports/reports.js';
import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ReportChoices } from '#src/components/reports/report-choices.jsx';
import { ReportSummary } from '#src/components/reports/report-summary.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { REPORT_PERIODS } from '#src/reports/report-periods.js';
import { useReport } from '#src/reports/use-report.js';
import { useToast } from '#src/toast/use-toast.js';

export function ReportScreen({ navigation, route: { params } }) {
  const { report, clientId = null } = params;
  const { t } = useTranslation();
  const online = useOnline();
  const toast = useToast();
  const usual = periods[REPORT_PERIODS[report][0]](useToday(), useAccount().agency.weekStart);
  const [request, setRequest] = useState({ report, clientId, ...usual });
  const [tried, setTried] = useState(false);
  const [datesUnfinished, setDatesUnfinished] = useState(false);
  const { made, failure, make, share, discard } = useReport();
  const lacksClient = reports[report].client === 'required' && !request.clientId;

  // Decisions made in Review would outdate the finished report, so it is discarded on the way there.
  function review() {
    discard();
    navigation.navigate(routes.review);
  }

  function showErrors() {
    setTried(true);
    // With large text the error under the dates is off the screen, so a toast also points to it.
    if (datesUnfinished) toast(t('reports:correctDates'), { tone: 'danger' });
  }

  const footer = made ? (
    <Button busy={share.busy} icon="share-variant-outline" title={t('reports:share')} onPress={share.run} />
  ) : (
    <Button
      busy={make.busy}
      disabled={!online}
      title={t('reports:make')}
      onPress={() => (lacksClient || datesUnfinished ? showErrors() : make.run(request))}
    />
  );

  // A new `key` remounts the Screen and so scrolls to the top, where the summary or the failure shows.
  return (
    <Screen key={made ? 'made' : failure} footer={footer} title={t(`fields:value.${report}`)}>
      {made ? (
        <ReportSummary {...made} onChange={discard} onReview={review} />
      ) : (
        <>
          {online ? null : <Notice icon="cloud-off-outline" message={t('reports:offline')} tone="warning" />}
          {online && failure ? <Notice announce message={failure} title={t('reports:notMade')} tone="danger" /> : null}
          <Text>{t(`reports:about.${report}`)}</Text>
          <ReportChoices
            clientError={tried && lacksClient ? t('reports:chooseClient') : undefined}
            datesUnfinished={datesUnfinished}
            request={request}
            showErrors={tried}
            onChange={(changes) => setRequest({ ...request, ...changes })}
            onDatesUnfinished={setDatesUnfinished}
          />
          <Text variant="detail">{t('reports:smallPrint')}</Text>
        </>
      )}
    </Screen>
  );
}
