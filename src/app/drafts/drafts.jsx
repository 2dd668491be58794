import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DraftCard } from '#src/components/drafts/draft-card.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { selectFormDrafts } from '#src/store/drafts.js';

export function DraftsScreen() {
  const { t } = useTranslation();
  const drafts = useSelector(selectFormDrafts);

  return (
    <Screen scroll={false} title={t('drafts:title')}>
      <RecordList
        data={drafts}
        empty={{ icon: 'file-check-outline', title: t('drafts:none.title'), message: t('drafts:none.message') }}
        header={drafts.length > 0 ? <Text color="muted">{t('drafts:explain')}</Text> : null}
        renderItem={({ item }) => <DraftCard draft={item} />}
      />
    </Screen>
  );
}
