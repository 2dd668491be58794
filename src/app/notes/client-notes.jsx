import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchNotes, searchWords } from '#domain/notes/note-search.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { NoteCard } from '#src/components/notes/note-card.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Text } from '#src/components/text.jsx';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

// A list too short to scroll may never fire onEndReached, so with fewer recent notes than this all notes are read at
// once.
const NOTES_TO_FILL_A_SCREEN = 15;

export function ClientNotesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const [search, setSearch] = useState('');
  const [wantsAll, setWantsAll] = useState(false);
  const typed = useDeferredValue(search);
  const words = useMemo(() => searchWords(typed), [typed]);
  // The tab opens on recent notes. The rest are read once someone searches or scrolls to the end.
  const { result: recent } = useGrowingHistory('notes', clientId);
  const needsAll = wantsAll || (!recent.loading && recent.records.length < NOTES_TO_FILL_A_SCREEN);
  const all = useRecords('notes', needsAll ? { clientId } : null);
  const result = needsAll && !all.loading ? all : recent;
  const shown = useMemo(
    () => searchNotes(result.records, words).sort((a, b) => b.createdAt - a.createdAt),
    [result.records, words],
  );
  const searching = words.length > 0;
  const loading = result.loading || all.loading;

  function type(text) {
    setSearch(text);
    setWantsAll(true);
  }

  return (
    <Screen headerless scroll={false}>
      <RecordList
        data={shown}
        empty={
          searching
            ? { icon: 'text-search', title: t('common:noMatches'), message: t('notes:noMatches') }
            : { icon: 'note-text-outline', title: t('notes:empty.title'), message: t('notes:empty.message') }
        }
        header={
          <>
            <SearchBox label={t('notes:search')} value={search} onChange={type} />
            {searching ? null : (
              <AddBar title={t('notes:add')} onPress={() => navigation.navigate(routes.noteEditor, { clientId })} />
            )}
            {searching && !loading && shown.length > 0 ? (
              <Text aria-live="polite" variant="detail">
                {t('notes:found', { count: shown.length })}
              </Text>
            ) : null}
          </>
        }
        initialNumToRender={5}
        renderItem={({ item }) => <NoteCard note={item} words={words} />}
        result={{ ...result, loading }}
        onEndReached={() => setWantsAll(true)}
      />
    </Screen>
  );
}
