import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonCodeField } from '#src/components/agency/reason-code-field.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { WhenDownloaded } from '#src/components/when-downloaded.jsx';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useAwaitedWords } from '#src/shifts/use-awaited-words.js';
import { useMissedVisitForm } from '#src/shifts/use-missed-visit-form.js';
import { useNoClockIns } from '#src/shifts/use-no-clock-ins.js';

/** Closes a shift without a clock-in as a missed visit. It opens from the shift's Review item, and a save leaves both. */
export function MissedVisitScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const result = useNoClockIns();
  const open = result.records.find(({ id }) => id === params.alertId);
  // The form stays, with what was typed, if the alert closes meanwhile.
  const [first, setFirst] = useState(open);

  if (open && !first) setFirst(open);

  if (!first) {
    return (
      <Screen title={t('missed:title')}>
        <WhenDownloaded result={result}>
          <EmptyState icon="check-all" title={t('review:item.settled')} />
        </WhenDownloaded>
      </Screen>
    );
  }

  return <MissedVisitForm alert={open ?? first} isSettled={!open} onClosed={() => navigation.pop(2)} />;
}

function MissedVisitForm({ alert, isSettled, onClosed }) {
  const { t } = useTranslation();
  const { form, codes } = useMissedVisitForm(alert, onClosed);
  const { client, worker, when } = useAwaitedWords()(alert);

  return (
    <ServerFormScreen form={form} saveLabel={t('review:decide.missed')} title={t('missed:title')}>
      <Column gap="xs">
        <Text level={2} variant="heading">
          {client}
        </Text>
        <Text variant="detail">{joinWithDots([worker, when])}</Text>
      </Column>
      {isSettled && !form.saving ? <Notice announce message={t('missed:settled')} tone="success" /> : null}
      <ReasonCodeField codes={codes} control={form.control} />
      <TextField
        multiline
        control={form.control}
        hint={t('missed:reasonHint')}
        label={t('common:reason')}
        name="reason"
      />
    </ServerFormScreen>
  );
}
