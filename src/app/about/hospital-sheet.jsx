import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { hospitalSheet } from '#src/about/hospital-sheet.js';
import { sheetPage } from '#src/about/sheet-page.js';
import { useActiveLocations } from '#src/about/use-active-locations.js';
import { ContactList } from '#src/components/about/contact-list.jsx';
import { FactList } from '#src/components/about/fact-list.jsx';
import { SheetMedication } from '#src/components/about/sheet-medication.jsx';
import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Loading } from '#src/components/loading.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { formatFor } from '#src/i18n/format.js';
import { LANGUAGES } from '#src/i18n/i18n.js';
import { useClientDoses } from '#src/medications/use-dose-context.js';
import { useRound } from '#src/medications/use-round.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

export function HospitalSheetScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { clock, files } = useServices();
  const { agency } = useAccount();
  const { clientId } = route.params;
  const { today, mustUpdate } = useRound();
  const now = useNow();
  const result = useRecord('clients', { id: clientId });
  const doses = useClientDoses({ clientId, day: today });
  const locations = useActiveLocations(clientId);
  const syncedAt = useSelector(selectSyncedAt);
  // The sheet is for a hospital's staff, so it opens in English whatever the worker's language.
  const [language, setLanguage] = useState('en');
  const sheetT = i18n.getFixedT(language);
  const sheetAt = (at) =>
    hospitalSheet(
      { ...doses, client: result.record, locations, agency, syncedAt, mustUpdate, now: at },
      sheetT,
      formatFor(language, agency.timezone),
    );
  const print = useAction(
    () => files.print({ name: t('about:sheet.title'), html: sheetPage(sheetAt(clock.now()), sheetT) }),
    { failure: t('about:sheet.printFailed') },
  );

  if (!result.record) return <MissingRecord result={result} title={t('about:sheet.title')} />;
  if (doses.loading) {
    return (
      <Screen title={t('about:sheet.title')}>
        <Loading />
      </Screen>
    );
  }

  const sheet = sheetAt(now);

  return (
    <Screen
      footer={<Button busy={print.busy} icon="printer-outline" title={t('about:sheet.print')} onPress={print.run} />}
      title={t('about:sheet.title')}
    >
      {i18n.language === 'en' ? null : (
        <Segmented label={t('about:sheet.language')} options={LANGUAGES} value={language} onChange={setLanguage} />
      )}
      <Column gap="xs">
        <Text level={2} variant="title">
          {sheet.name}
        </Text>
        <Text>{sheet.identity}</Text>
      </Column>
      <FactList facts={sheet.facts} />
      <Section title={sheetT('about:sheet.medications')}>
        {sheet.medicationsNote ? <Notice message={sheet.medicationsNote} tone="warning" /> : null}
        {sheet.medications.map((medication) => (
          <SheetMedication key={medication.id} lastDoseLabel={sheetT('about:sheet.lastDose')} medication={medication} />
        ))}
        <Text variant="detail">{sheet.asOf}</Text>
      </Section>
      <ContactList contacts={sheet.contacts} />
    </Screen>
  );
}
