import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { Fold } from '#src/components/layout/fold.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { ScaleField } from '#src/forms/scale-field.jsx';
import { isBlank } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';

import { ConcernList } from './concern-list.jsx';
import { DoseField } from './dose-field.jsx';
import { SiteField } from './site-field.jsx';
import { SuggestedField } from './suggested-field.jsx';

/**
 * The fields of the dose form. `dose` is from `useDoseForm`. When `editing`, the entry already has its time, so "now or
 * earlier" is not asked.
 */
export function DoseFields({ dose, day, editing }) {
  const { t } = useTranslation();
  const { form, values, version, concerns, asNeeded, overdue, step } = dose;
  const { control } = form;
  const field = (name) => ({ control, name, label: t(`fields:name.${name}`) });
  const usual = (list) => Object.values(t(`medications:suggest.${list}`, { returnObjects: true }));
  const refusing = values.status === 'refused';
  const giving = !refusing && !step.withholds;
  const question = overdue && giving ? 'overdue' : 'usual';
  const explains = concerns.length > 0 || values.varianceReason || form.formState.errors.varianceReason;
  const pain = <ScaleField optional {...field('painScale')} hint={t('medications:form.painHint')} max={10} min={0} />;
  const folded = step.withholds
    ? ['notes']
    : ['reaction', !asNeeded && 'painScale', 'notes', giving && 'route'].filter(Boolean);
  // The folded fields open if one has a value, as from a draft, or if the route differs from the order, so that nothing
  // is saved unseen.
  const isFoldInUse = folded.some((name) =>
    name === 'route' ? values.route !== version.route : !isBlank(values[name]),
  );

  return (
    <>
      {refusing ? <SuggestedField {...field('refusalReason')} form={form} suggestions={usual('refusal')} /> : null}
      {editing ? null : (
        <ChoiceField
          segmented
          control={control}
          label={t(`medications:form.timing.${question}.label`)}
          name="timing"
          options={['now', 'earlier'].map((value) => ({
            value,
            label: t(`medications:form.timing.${question}.${value}`),
          }))}
        />
      )}
      {values.timing === 'earlier' ? (
        <DateTimeField {...field('givenAt')} defaultDay={day} label={t('medications:form.actualTime')} />
      ) : null}
      {giving ? (
        <>
          {asNeeded ? (
            <SuggestedField
              {...field('prnReason')}
              form={form}
              suggestions={uniq([version.purpose, ...usual('need')].filter(Boolean))}
            />
          ) : null}
          {version.slidingScale && step.isWaiting ? null : (
            <Pair>
              <DoseField {...field('doseGiven')} />
              <TextField {...field('unit')} autoCapitalize="none" autoCorrect={false} />
            </Pair>
          )}
          <ConcernList concerns={concerns.filter(({ name }) => name === 'doseDiffers')} version={version} />
          <SiteField dose={dose} />
        </>
      ) : null}
      {explains ? <TextField multiline {...field('varianceReason')} hint={t('medications:form.reasonHint')} /> : null}
      {asNeeded && !step.withholds ? pain : null}
      <Fold
        open={editing || isFoldInUse}
        title={t('medications:form.more', { fields: folded.map((name) => field(name).label.toLowerCase()).join(', ') })}
      >
        {giving ? <TextField {...field('route')} autoCapitalize="none" /> : null}
        {folded.includes('painScale') ? pain : null}
        {step.withholds ? null : (
          <TextField optional {...field('reaction')} hint={t('medications:form.reactionHint')} />
        )}
        <TextField multiline optional {...field('notes')} />
      </Fold>
    </>
  );
}
