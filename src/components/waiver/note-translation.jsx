import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { translatedText } from '#src/waiver/note-languages.js';

/** A waiver note's activities in the worker's language, if the app wrote any of them in English for her. */
export function NoteTranslation({ control }) {
  const { t, i18n } = useTranslation();
  const [activities, ofTasks, inserted] = useWatch({ control, name: ['activities', 'taskSentences', 'workSentences'] });
  const text = translatedText(activities, [...ofTasks, ...inserted], i18n.language);

  return text === activities ? null : (
    <Notice icon="translate" message={text} title={t('waiver:translation.title')}>
      <Text variant="detail">{t('waiver:translation.explain')}</Text>
    </Notice>
  );
}
