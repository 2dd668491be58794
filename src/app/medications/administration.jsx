import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { READING_CONCERNS } from '#domain/medications/dose-readings.js';
import { Button } from '#src/components/button.jsx';
import { DrugNotes } from '#src/components/drugs/drug-notes.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { ConcernList } from '#src/components/medications/concern-list.jsx';
import { DoseFacts } from '#src/components/medications/dose-facts.jsx';
import { DoseFields } from '#src/components/medications/dose-fields.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { OmissionNotices } from '#src/components/medications/omission-notices.jsx';
import { PatchesStillOn } from '#src/components/medications/patches-still-on.jsx';
import { ReadingFirst } from '#src/components/medications/reading-first.jsx';
import { StaleSyncNotice } from '#src/components/medications/stale-sync-notice.jsx';
import { WithDose } from '#src/components/medications/with-dose.jsx';
import { Notice } from '#src/components/notice.jsx';
import { SealedWorkNotice } from '#src/components/sync/sealed-work-notice.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { useDoseForm } from '#src/medications/use-dose-form.js';
import { useJustOpened } from '#src/medications/use-just-opened.js';

function AdministrationForm({ context, slot, prnReason }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const justOpened = useJustOpened();
  const dose = useDoseForm({ context, slot, prnReason });
  const { form, entry, version, concerns, now, step, explainsSlot, explain } = dose;
  const refusing = entry.status === 'refused';
  const when = slot ? whenLabel(format, slot.scheduledAt, today) : t('medications:asNeeded.title');
  const earlier = slot?.entries.filter(({ id }) => id !== entry.id) ?? [];
  // The other concerns are shown beside their fields.
  const warnings = concerns.filter(({ name }) => !['doseDiffers', ...READING_CONCERNS].includes(name));
  const overrules = concerns.some(({ name }) => name === 'givenAgainstReading');

  function choose(field, value) {
    form.setValue(field, value, { shouldDirty: true });
    form.clearErrors();
  }

  const setStatus = (status) => choose('status', status);

  function saveLabel() {
    if (refusing) return t('medications:form.saveRefusal');
    // The reading may be below the fold, and a button that said "Given" would invite giving the dose first.
    if (step.isWaiting) return t('dosing:reading.enter');
    if (!step.withholds) return t('medications:status.given');

    return explainsSlot ? t(`dosing:ruling.save.${step.ruling.outcome}`) : t('dosing:ruling.saveReading');
  }

  const overruleButton = (
    <Button
      compact
      title={overrules ? t('dosing:ruling.followOrder') : t('dosing:ruling.giveAnyway')}
      variant="clear"
      onPress={() => choose('givesAnyway', !overrules)}
    />
  );

  const otherOutcomes = refusing ? (
    <Button compact title={t('medications:form.notRefused')} variant="clear" onPress={() => setStatus(null)} />
  ) : (
    <Row>
      <Button
        compact
        style={styles.outcome}
        title={t('medications:status.refused')}
        variant="outline"
        onPress={() => setStatus('refused')}
      />
      {slot && !slot.entry && !slot.omission ? (
        <Button
          compact
          style={styles.outcome}
          title={t('medications:status.omitted')}
          variant="outline"
          onPress={explain}
        />
      ) : null}
    </Row>
  );

  return (
    <FormScreen
      footer={step.withholds || overrules ? overruleButton : otherOutcomes}
      form={form}
      saveDisabled={justOpened}
      saveLabel={saveLabel()}
      subtitle={`${fullName(context.client)} · ${when}`}
      title={refusing ? t('medications:form.refusalTitle') : t('medications:form.title')}
    >
      <ClientHeading client={context.client} />
      <ConcernList concerns={warnings} version={version} />
      {context.complete || refusing ? null : (
        <Notice
          icon="cloud-off-outline"
          message={t('medications:form.unchecked.message')}
          title={t('medications:form.unchecked.title')}
          tone="warning"
        />
      )}
      {slot?.givenBy ? (
        <Notice
          message={t('medications:form.othersGive')}
          title={t(`medications:form.givenBy.${slot.givenBy}`)}
          tone="warning"
        />
      ) : null}
      <OmissionNotices omissions={slot?.omissions} />
      <SealedWorkNotice doseAt={slot?.scheduledAt ?? now} />
      <StaleSyncNotice now={now} />
      <DrugNotes order={context.order} version={version} />
      <DoseFacts context={context} entryId={entry.id} now={now} version={version} />
      <PatchesStillOn context={context} entryId={entry.id} />
      <ReadingFirst client={context.client} dose={dose} warnings={warnings} />
      <DoseFields day={slot?.day} dose={dose} />
      {earlier.length > 0 ? (
        <Section title={t('medications:dose.others')}>
          {earlier.map((other) => (
            <EntryCard key={other.id} entry={other} today={today} />
          ))}
        </Section>
      ) : null}
    </FormScreen>
  );
}

export function AdministrationScreen({ route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithDose key={params.slotId ?? params.orderId} title={t('medications:form.title')} {...params}>
      {(shown) => <AdministrationForm {...shown} prnReason={params.prnReason} />}
    </WithDose>
  );
}

const useStyles = makeStyles(() => ({ outcome: { flex: 1 } }));
