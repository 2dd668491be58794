import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { serviceOption } from '#domain/clients/service-names.js';
import { isClockedIn, startDay } from '#domain/visits/visit-span.js';
import { StayFields } from '#src/components/groups/stay-fields.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { SelectField } from '#src/forms/select-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAttendanceForm } from '#src/groups/use-attendance-form.js';
import { useResidents } from '#src/groups/use-residents.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useVisit } from '#src/visits/use-visit.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** One resident's times and service in a visit. */
export function AttendanceEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const result = useVisit({ id: params.visitId, day: params.day });
  const residents = useResidents(result.record);
  const live = residents.loading
    ? undefined
    : residents.records.find(({ visit }) => visit.clientId === params.clientId);
  // The edit is saved against the attendance as it was when the form opened, so that one which crosses it is noticed.
  const [original, setOriginal] = useState(live);

  if (!original && live) setOriginal(live);
  if (!original || !result.record)
    return <MissingRecord result={result.record ? residents : result} title={t('fields:entity.attendances')} />;

  return (
    <AttendanceForm absent={params.absent} attendance={live?.attendance} resident={original} visit={result.record} />
  );
}

function AttendanceForm({ visit, resident, attendance, absent }) {
  const { t } = useTranslation();
  const words = useVisitWords();
  const day = startDay(visit, useAccount().agency.timezone);
  const isNamedByPunch = resident.visit.clientId === visit.clientId;
  const { form, programs, program, needsReason } = useAttendanceForm(resident, { isNamedByPunch, absent });
  const { control } = form;
  const codes = (program?.serviceCodes ?? []).map((code) => serviceOption(program, code));
  const picker = (name) => ({ control, name, label: t(`clock:picker.label.${name}`) });

  return (
    <FormScreen form={form} subtitle={resident.visit.clientName} title={t('fields:entity.attendances')}>
      <ValueRow label={t('fields:entity.visits')} value={words.span(visit, day)} />
      {attendance ? <RecordStanding record={attendance} /> : null}
      <StayFields control={control} day={isClockedIn(visit) ? undefined : day} />
      {isNamedByPunch ? null : (
        <SelectField
          {...picker('programId')}
          options={programs.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(id) => id !== program?.id && form.setValue('serviceCode', null)}
        />
      )}
      {codes.length > 0 ? <SelectField {...picker('serviceCode')} options={codes} /> : null}
      {needsReason ? (
        <TextField
          multiline
          control={control}
          hint={t('groups:form.reasonHint')}
          label={t('fields:name.reason')}
          name="reason"
        />
      ) : null}
      {attendance ? <ChangeHistory record={attendance} /> : null}
    </FormScreen>
  );
}
