import { useTranslation } from 'react-i18next';

import { Card } from '#src/components/card.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

import { Comparison } from './comparison.jsx';
import { RecordFields } from './record-fields.jsx';

/**
 * One entry of a record's history or of the audit trail.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.about] Says which record was changed.
 * @param {object} props.change Its `authorName` and `at`, and any `madeAt`, `reason`, `before` and `after`.
 */
export function ChangeCard({ title, about, change: { authorName, at, madeAt, reason, before, after }, children }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      {title ? <Text variant="strong">{title}</Text> : null}
      {about ? <Text>{about}</Text> : null}
      <Text variant="detail">{`${title ? t('review:audit.by', { name: authorName }) : authorName} · ${format.dateTime(at)}`}</Text>
      {madeAt ? <Text variant="detail">{t('review:history.madeAt', { time: format.dateTime(madeAt) })}</Text> : null}
      {reason ? <Text>{t('review:history.reason', { reason })}</Text> : null}
      {before && after ? (
        <Comparison
          after={after}
          afterLabel={t('review:history.after')}
          before={before}
          beforeLabel={t('review:history.before')}
        />
      ) : (
        <RecordFields record={after ?? {}} />
      )}
      {children}
    </Card>
  );
}
