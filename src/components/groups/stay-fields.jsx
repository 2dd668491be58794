import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MOST_STAYS } from '#domain/groups/stays.js';
import { Button } from '#src/components/button.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';

/** The times at which a resident came and left. A typed time is on `day` until its date is changed. */
export function StayFields({ control, day }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'stays' });

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = fields.length > 1 ? t('groups:form.stay', { number: index + 1 }) : t('fields:name.stays');
        const [isFirst, isLast] = [index === 0, index === fields.length - 1];
        const removal = {
          title: t('common:remove'),
          label: `${t('common:remove')}: ${title}`,
          onPress: () => remove(index),
        };

        return (
          <Section key={id} action={removal} title={title}>
            <DateTimeField
              control={control}
              defaultDay={day}
              hint={isFirst ? t('groups:form.fromHint') : undefined}
              label={t(isFirst ? 'groups:form.arrived' : 'groups:form.returned')}
              name={`stays.${index}.from`}
              optional={isFirst}
            />
            <DateTimeField
              control={control}
              defaultDay={day}
              hint={isLast ? t('groups:form.toHint') : undefined}
              label={t('groups:form.left')}
              name={`stays.${index}.to`}
              optional={isLast}
            />
          </Section>
        );
      })}
      {fields.length === 0 ? <Notice message={t('groups:form.absent')} tone="warning" /> : null}
      {fields.length < MOST_STAYS ? (
        <Button
          icon="plus"
          title={t(fields.length === 0 ? 'groups:form.addPresence' : 'groups:form.addReturn')}
          variant="outline"
          onPress={() => append({ from: null, to: null }, { shouldFocus: false })}
        />
      ) : null}
    </>
  );
}
