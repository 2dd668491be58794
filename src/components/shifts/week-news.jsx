import { useTranslation } from 'react-i18next';

import { Column } from '#src/components/layout/column.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useMyShiftWords } from '#src/shifts/use-my-shift-words.js';

/**
 * Lists the first `most` changes to the user's week, above the Button whose props are `action`. It takes no room while there
 * are none.
 */
export function WeekNews(props) {
  return props.news.length > 0 ? <NewsNotice {...props} /> : null;
}

function NewsNotice({ news, most = news.length, action }) {
  const { t } = useTranslation();
  const words = useMyShiftWords();

  return (
    <Notice action={action} icon="calendar-alert-outline" title={t('myWeek:newsTitle')} tone="warning">
      {news.slice(0, most).map((one) => (
        <Column key={one.id} gap="xs">
          <Text>
            <Text variant="strong">{`${words.news(one)}: `}</Text>
            {words.line(one.shift)}
          </Text>
          {one.was ? <Text variant="label">{wasLine(t, words, one)}</Text> : null}
        </Column>
      ))}
      {news.length > most ? <Text>{t('myWeek:moreNews', { count: news.length - most })}</Text> : null}
    </Notice>
  );
}

function wasLine(t, words, { shift, was }) {
  if (words.times(shift) !== words.times(was)) return t('myWeek:wasAt', { times: words.times(was) });

  return shift.locationId === was.locationId
    ? t('myWeek:otherService')
    : t('myWeek:nowAt', { street: words.street(shift) });
}
