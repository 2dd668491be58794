import { useTranslation } from 'react-i18next';

import { Section } from '#src/components/layout/section.jsx';
import { Text } from '#src/components/text.jsx';

import { ChangeCard } from './change-card.jsx';
import { RecordFields } from './record-fields.jsx';

/**
 * A record's edits, newest first, or nothing if it has none.
 *
 * @param {{ record: object }} props
 */
export function ChangeHistory({ record: { history } }) {
  const { t } = useTranslation();

  if (!history?.length) return null;

  return (
    <Section title={t('review:history.title')}>
      {history
        .map((change, index) => (
          <ChangeCard key={index} change={change}>
            {change.superseded ? (
              <>
                <Text>{t('review:history.superseded')}</Text>
                <RecordFields record={change.superseded} />
              </>
            ) : null}
          </ChangeCard>
        ))
        .reverse()}
    </Section>
  );
}
