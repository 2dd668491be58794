import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BILLING_PAGE_SIZE, readBillingFiles } from '#src/billing/billing-thunks.js';
import { DAILY_AUDIT_ICON, linesLabel, unitsLabel } from '#src/billing/billing-words.js';
import { useBillingFiles } from '#src/billing/use-billing-files.js';
import { Button } from '#src/components/button.jsx';
import { DateInput } from '#src/components/date-input.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useServerPages } from '#src/hooks/use-server-pages.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { periodDates } from '#src/payroll/payroll-words.js';

import { PageFailure } from './page-failure.jsx';
import { RebillingLines } from './rebilling-lines.jsx';

/** What is ready to bill, what must be rebilled, what is held and the files made. Its props are those of `WithDailyAudit`. */
export function BillingOverview({ view, loading, reload, frame, notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { to, setTo, isOver, ready, failure, ...actions } = useBillingFiles({ view, reload });
  const files = useServerPages(readBillingFiles, view.lastFileNo, BILLING_PAGE_SIZE);
  const { totals } = view;
  const amount = ({ lineCount, units }) =>
    joinWithDots([linesLabel(t, format, lineCount), unitsLabel(t, format, units)]);

  const actionButton = ({ busy, run }, count, props) => (
    <Button busy={busy || loading} disabled={Boolean(notice) || count === 0} onPress={run} {...props} />
  );

  const renderFile = ({ item }) => (
    <RowGroup>
      <ListRow
        detail={[
          joinWithDots([periodDates(format, item), amount(item)]),
          joinWithDots([item.authorName, format.dateTime(item.createdAt)]),
        ].join('\n')}
        icon="file-delimited-outline"
        title={joinWithDots([t('billing:file', { number: item.fileNo }), t(`billing:kind.${item.kind}`)])}
        onPress={() => actions.shareAgain.run(item)}
      />
    </RowGroup>
  );

  const header = (
    <>
      {notice}
      {ready.lineCount > 0 ? (
        <Notice
          message={joinWithDots([amount(ready), periodDates(format, { from: ready.from, to })])}
          title={t('billing:ready')}
          tone="success"
        />
      ) : (
        <Notice message={t(isOver ? 'billing:nothingReady' : 'billing:chooseDay')} tone="neutral" />
      )}
      <FieldFrame error={isOver ? undefined : t('billing:refusal.notOver')} label={t('billing:through')}>
        <DateInput label={t('billing:through')} value={to} onChange={setTo} />
      </FieldFrame>
      {totals.rebilling > 0 ? (
        <RebillingLines view={view}>
          {actionButton(actions.exportRebilling, totals.cleanRebilling, {
            title: t('billing:rebilling.export'),
            variant: 'outline',
          })}
        </RebillingLines>
      ) : null}
      {totals.findings > 0 ? (
        <Section detail={linesLabel(t, format, totals.held)} title={t('billing:held.title')}>
          <RowGroup>
            <ListRow
              detail={t('billing:findings', { count: totals.findings, number: format.number(totals.findings) })}
              icon={DAILY_AUDIT_ICON}
              title={t('billing:dailyAudit')}
              onPress={() => navigation.navigate(routes.dailyAudit)}
            />
          </RowGroup>
          {actionButton(actions.shareHeld, totals.findings, { title: t('billing:held.share'), variant: 'outline' })}
        </Section>
      ) : null}
      {view.lastFileNo > 0 ? <Section title={t('billing:filesMade')} /> : null}
    </>
  );

  return (
    <Screen
      {...frame}
      footer={
        <>
          {failure ? <Notice announce message={failure} tone="danger" /> : null}
          {actionButton(actions.exportNew, ready.lineCount, {
            icon: 'share-variant-outline',
            title: t('billing:export.title'),
          })}
        </>
      }
      scroll={false}
    >
      <RecordList
        footer={notice ? null : <PageFailure pages={files} />}
        header={header}
        renderItem={renderFile}
        result={files}
        onMore={files.more ? files.loadMore : undefined}
      />
    </Screen>
  );
}
