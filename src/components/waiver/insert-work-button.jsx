import { useTranslation } from 'react-i18next';

import { addDays, dayOf } from '#domain/calendar/days.js';
import { TRIAL_RESULTS } from '#domain/goals/schemas.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { workDuring } from '#domain/waiver/visit-work.js';
import { Button } from '#src/components/button.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { formatFor } from '#src/i18n/format.js';
import { amountLabel } from '#src/medications/dose-words.js';
import { useToast } from '#src/toast/use-toast.js';
import { withLines } from '#src/waiver/inserted-work.js';
import { inEveryLanguage } from '#src/waiver/note-languages.js';

/**
 * Adds the visit's trials and doses to a waiver note's activities, a line each, in English. A second press replaces the
 * earlier lines, and the note must then be attested again.
 */
export function InsertWorkButton({ form, visit }) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const { timezone } = useAccount().agency;
  const { clientId } = visit;
  const { start, end } = visitSpan(visit);
  const days = { from: dayOf(start, timezone), to: end ? dayOf(end, timezone) : today };
  const goals = useRecords('goals', { clientId });
  const trials = useRecords('goalTrials', { clientId, ...days });
  // A dose is filed under its slot's day, which may be on the other side of midnight.
  const doses = useRecords('medAdmins', { clientId, from: addDays(days.from, -1), to: addDays(days.to, 1) });
  const { loading, complete } = jointState([goals, trials, doses]);

  function goalLine({ goal, counts }, lng) {
    const results = TRIAL_RESULTS.filter((result) => counts[result] > 0);

    return t('waiver:insert.goal', {
      lng,
      title: goal.title,
      results: results.map((result) => t(`waiver:insert.result.${result}`, { lng, count: counts[result] })).join(', '),
    });
  }

  function doseLine({ status, drugName, doseGiven, unit, givenAt }, lng) {
    const format = formatFor(lng, timezone);

    return t(`waiver:insert.dose.${status}`, {
      lng,
      drugName,
      amount: amountLabel(format, doseGiven, unit),
      time: format.time(givenAt),
    });
  }

  function insert() {
    const work = workDuring(visit, { goals: goals.records, trials: trials.records, doses: doses.records });
    const { activities, inserted: earlier } = form.getValues();
    const sentences = [
      ...work.goals.map((goal) => inEveryLanguage((lng) => goalLine(goal, lng))),
      ...work.doses.map((dose) => inEveryLanguage((lng) => doseLine(dose, lng))),
    ];
    const lines = sentences.map(({ en }) => en);
    const openings = work.goals.map(
      ({ goal }) => t('waiver:insert.goal', { lng: 'en', title: goal.title, results: '\n' }).split('\n')[0],
    );
    const text = withLines(activities, lines, { earlier, openings });

    if (text !== activities.trim()) {
      form.setValue('activities', text, { shouldDirty: true, shouldValidate: true });
      if (earlier.length > 0 || !text.startsWith(activities.trim())) form.setValue('attested', false);
    }

    form.setValue('inserted', lines);
    form.setValue('workSentences', sentences);
    if (!complete) toast(t('waiver:insert.incomplete'));
    else if (lines.length === 0) toast(t('waiver:insert.nothing'));
  }

  return (
    <Button
      compact
      disabled={loading}
      icon="text-box-plus-outline"
      title={t('waiver:insert.action')}
      variant="outline"
      onPress={insert}
    />
  );
}
