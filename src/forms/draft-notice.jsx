import { createContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { Segmented } from '#src/components/segmented.jsx';

/**
 * The names of the fields that both a restored draft and its record have changed, joined by commas. A list would be a
 * new value at each render, and would redraw every field.
 */
export const CrossedFieldsContext = createContext('');

/** Says that a form shows a draft, and lets its author choose where the record has changed in the same fields. */
export function DraftNotice({ form: { crossing, startOver } }) {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        action={{ title: t('common:form.startOver'), onPress: startOver }}
        icon="history"
        message={t('common:form.draftRestored')}
      />
      {crossing.fields.length > 0 ? (
        <Notice message={t('drafts:crossed.message')} title={t('drafts:crossed.title')} tone="warning">
          <Segmented
            label={t('drafts:crossed.title')}
            options={['record', 'draft'].map((value) => ({ value, label: t(`drafts:crossed.side.${value}`) }))}
            value={crossing.shown}
            onChange={crossing.choose}
          />
        </Notice>
      ) : null}
    </>
  );
}
