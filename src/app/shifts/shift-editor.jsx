import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftLength, termsOn } from '#domain/shifts/shifts.js';
import { HeaderFirst } from '#src/components/layout/header-first.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { NoShift } from '#src/components/shifts/no-shift.jsx';
import { RepeatFields } from '#src/components/shifts/repeat-fields.jsx';
import { ShiftWarnings } from '#src/components/shifts/shift-warnings.jsx';
import { WorkerField } from '#src/components/shifts/worker-field.jsx';
import { Text } from '#src/components/text.jsx';
import { VisitPicker } from '#src/components/visits/visit-picker.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TimeField } from '#src/forms/time-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { newShiftValues, ONCE, shiftValues } from '#src/shifts/shift-form.js';
import { useShiftForm } from '#src/shifts/use-shift-form.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';
import { useShift } from '#src/shifts/use-shifts.js';

export function ShiftEditorScreen({ route }) {
  const { shiftId, andLater = false, day, ...people } = route.params ?? {};
  const { t } = useTranslation();
  const today = useToday();
  const found = useShift(shiftId);
  // The form keeps the shift as it was when it opened, so that it sends only what the supervisor changed.
  const [seen, setSeen] = useState(null);
  const editing = useMemo(() => {
    if (!seen) return null;

    const { shift, plans, allPlans } = seen;
    const shown = plans.filter(({ onlyThisDay }) => !(andLater && onlyThisDay));

    return { shift, terms: termsOn(shift.day, shown), plans: allPlans, andLater };
  }, [seen, andLater]);
  const title = andLater ? t('shifts:form.editLater') : t('shifts:form.edit');

  if (found.shift && !seen) setSeen(found);

  if (!shiftId) {
    return (
      <HeaderFirst title={t('shifts:form.new')}>
        <ShiftForm defaultValues={newShiftValues({ ...people, day: day ?? today })} title={t('shifts:form.new')} />
      </HeaderFirst>
    );
  }

  return editing ? (
    <ShiftForm defaultValues={shiftValues(editing)} editing={editing} title={title} />
  ) : (
    <Screen title={title}>
      <NoShift result={found} />
    </Screen>
  );
}

function ShiftForm({ defaultValues, editing, title }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const { form, values, picked, residentIds, first, candidates, preview } = useShiftForm({ defaultValues, editing });
  const { control } = form;
  const fixed = editing?.shift.placeId ? ['clientId', 'programId', 'locationId'] : ['clientId'];

  return (
    <FormScreen form={form} subtitle={editing ? words.served(editing.shift) : null} title={title}>
      {editing?.andLater ? (
        <Notice message={t('shifts:form.laterHint', { day: format.day(editing.shift.day) })} />
      ) : null}
      <VisitPicker
        {...picked}
        hidden={editing ? fixed : []}
        showErrors={form.formState.submitCount > 0}
        onChange={(choice) => form.setValue('choice', choice, { shouldDirty: true })}
      />
      {!editing && residentIds.length > 1 ? (
        <ToggleField
          control={control}
          hint={residentIds.map((clientId) => words.served({ clientId })).join(', ')}
          label={t('shifts:form.wholeHouse')}
          name="wholeHouse"
        />
      ) : null}
      {editing?.andLater ? null : (
        <DateField
          control={control}
          label={values.everyWeeks === ONCE ? t('shifts:form.day') : t('shifts:form.firstDay')}
          name="startDate"
        />
      )}
      <Pair>
        <TimeField control={control} label={t('fields:name.start')} name="start" />
        <TimeField control={control} label={t('fields:name.end')} name="end" />
      </Pair>
      {first ? (
        <Text variant="detail">
          {joinWithDots([format.day(first.day), words.times(first), format.duration(shiftLength(first))])}
        </Text>
      ) : null}
      {!editing || editing.andLater ? <RepeatFields form={form} mayBeSingle={!editing} values={values} /> : null}
      <WorkerField candidates={candidates} control={control} value={values.workerId} />
      {preview.complete ? null : <NotDownloaded downloading={preview.downloading} />}
      <ShiftWarnings warnings={preview.warnings} />
    </FormScreen>
  );
}
