import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import { useTranslation } from 'react-i18next';

import { unitsIn } from '#domain/waiver/waiver-units.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { ClientAuthorizations } from '#src/components/authorizations/client-authorizations.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { WaiverNoteCard } from '#src/components/waiver/waiver-note-card.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { routes } from '#src/navigation/routes.js';

export function ClientWaiverNotesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const { result, from, showEarlier } = useGrowingHistory('waiverNotes', clientId);
  const addenda = useGrowingHistory('addenda', clientId);
  const addendaOn = countBy(addenda.result.records, 'waiverNoteId');
  const date = useFormat().date(from);
  const units = t('waiver:units', { count: unitsIn(result.records) });

  function showEarlierWithAddenda() {
    showEarlier();
    addenda.showEarlier();
  }

  return (
    <Screen headerless scroll={false}>
      <RecordList
        data={orderBy(result.records, ['day', 'createdAt'], ['desc', 'desc'])}
        empty={{ icon: 'file-sign', title: t('waiver:empty.title', { date }), message: t('waiver:empty.message') }}
        header={
          <>
            <AddBar
              title={t('waiver:add')}
              onPress={() => navigation.navigate(routes.waiverNoteEditor, { clientId })}
            />
            <ClientAuthorizations clientId={clientId} />
            {result.complete && result.records.length > 0 ? (
              <Text variant="detail">{t('waiver:total', { units, date })}</Text>
            ) : null}
          </>
        }
        initialNumToRender={4}
        renderItem={({ item }) => <WaiverNoteCard addenda={addendaOn[item.id]} note={item} />}
        result={result}
        onMore={showEarlier ? showEarlierWithAddenda : undefined}
      />
    </Screen>
  );
}
