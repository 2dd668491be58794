import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { serviceOption } from '#domain/clients/service-names.js';
import { isClockedIn, isOpenTooLong, lacksEnd, needsTimes, startDay, visitSpan } from '#domain/visits/visit-span.js';
import { billableTime, isOutsideWaiver, timeLeftOut } from '#domain/waiver/waiver-units.js';
import { Notice } from '#src/components/notice.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { SelectField } from '#src/forms/select-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';
import { billingDefaults, serviceCodesOf } from '#src/waiver/billing-defaults.js';

export function BillingFields({ form, visits, clientId, visitIsFixed, onVisitChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useVisitWords();
  const { timezone } = useAccount().agency;
  const dayFor = (visit) => startDay(visit, timezone);
  const { control } = form;
  const { record: client } = useRecord('clients', { id: clientId });
  const [chosenId, chosenCode] = useWatch({ control, name: ['visitId', 'serviceCode'] });
  const terms = visits.termsOf(chosenId, chosenCode);
  const now = useNow(every(MINUTE, terms ? visitSpan(terms.visit).start : 0));
  const codes = serviceCodesOf(terms).map((code) => serviceOption(terms.program, code));
  const code = { control, name: 'serviceCode', label: t('fields:name.serviceCode') };

  const options = visits.records.map((visit) => ({
    value: visit.id,
    label: `${format.nearDay(dayFor(visit), now)} · ${words.span(visit, dayFor(visit))}`,
    detail: joinWithDots([visit.authorName, visits.termsOf(visit.id).used > 0 && t('waiver:form.hasNote')]),
  }));

  function follow(visitId) {
    if (visitId === terms?.visit.id) return;
    onVisitChange();
    for (const [name, value] of Object.entries(billingDefaults(visits.termsOf(visitId)))) form.setValue(name, value);
    form.clearErrors(['serviceCode', 'units']);
  }

  function unitsHint({ visit, most, used, rule }) {
    if (needsTimes(visit)) return t(lacksEnd(visit) ? 'waiver:form.noEnd' : 'waiver:form.notCounted');
    if (isOpenTooLong(visit, now)) return t('waiver:form.leftOpen');
    if (most === null) return t('versions:unknown.units');

    const length = format.duration(billableTime(visit, now, chosenCode || undefined));
    const leftOut = timeLeftOut(visit, now, chosenCode || undefined);
    const allows = t(isClockedIn(visit) ? 'waiver:form.allowsSoFar' : 'waiver:form.allows', {
      length,
      units: t('waiver:units', { count: most }),
    });

    return [
      allows,
      leftOut > 0 && t('groups:billedElsewhere', { length: format.duration(leftOut) }),
      rule.unitLength !== 'quarterHour' && t(`authorizations:note.${rule.unitLength}`),
      rule.per === 'day' && t('authorizations:note.byDay'),
      used > 0 && t('waiver:form.used', { used }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <>
      <SelectField
        control={control}
        disabled={visitIsFixed}
        label={t('fields:entity.visits')}
        name="visitId"
        options={options}
        onChange={follow}
      />
      {terms && client && isOutsideWaiver(client, dayFor(terms.visit)) ? (
        <Notice message={t('waiver:form.outsideWaiver')} tone="warning" />
      ) : null}
      {terms?.billedWithOthers ? (
        <Notice
          action={{
            title: t('authorizations:note.writeOrdinary'),
            onPress: () => navigation.replace(routes.noteEditor, { clientId }),
          }}
          message={t('authorizations:note.billedWithOthers')}
        />
      ) : null}
      {codes.length > 0 ? (
        <SelectField {...code} options={codes} />
      ) : (
        <TextField {...code} autoCapitalize="characters" />
      )}
      <NumberField
        whole
        control={control}
        hint={terms ? unitsHint(terms) : undefined}
        label={t('fields:name.units')}
        name="units"
      />
    </>
  );
}
