import { useTranslation } from 'react-i18next';

import { needsMatching } from '#domain/import/column-fields.js';
import { leftOutLines } from '#domain/import/wording.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';

import { ColumnMatches } from './column-matches.jsx';
import { ImportProblems } from './import-problems.jsx';
import { PlannedRecord } from './planned-record.jsx';
import { PreviewList } from './preview-list.jsx';

const ICONS = {
  clients: 'account-multiple-outline',
  medOrders: 'pill',
  authorizations: 'file-certificate-outline',
  locations: 'map-marker-outline',
  programs: 'folder-outline',
};

export function ImportPreview({ preview, choices, onChoose }) {
  const { t } = useTranslation();
  const usable = preview.counts.length > 0;
  const unmatched = preview.tables.some(needsMatching);
  const leftOut = leftOutLines(t, unmatched && !usable ? { ...preview, ignoredColumns: [] } : preview);
  const cause = (unmatched && 'unmatched') || (usable ? 'nothingNew' : 'nothingUsable');
  const { leftOut: chosen } = preview.choices;
  const records = (name, list = preview[name]) => (
    <PreviewList searchable Item={PlannedRecord} choices={choices} list={list} name={name} onChoose={onChoose} />
  );

  return (
    <>
      {preview.batches.length === 0 ? (
        <Notice
          announce
          message={t(`import:nothingToSave.${cause}.message`)}
          title={t(`import:nothingToSave.${cause}.title`)}
          tone={cause === 'nothingNew' ? 'success' : 'neutral'}
        />
      ) : null}
      {usable ? (
        <Section detail={preview.batches.length > 0 ? t('import:notSaved') : null} title={t('import:preview')}>
          <RowGroup>
            {preview.counts.map(({ entity, ...counts }) => (
              <ListRow
                key={entity}
                detail={t('import:counts', counts)}
                icon={ICONS[entity]}
                title={t(`import:entity.${entity}`)}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {records('forReview')}
      <ImportProblems preview={preview} />
      {leftOut.length > 0 ? (
        <Section gap="xs" title={t('import:leftOutTitle')}>
          {leftOut.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Section>
      ) : null}
      {preview.tables.map((table) => (
        <ColumnMatches key={`${table.file}/${table.sheet}`} choices={choices} table={table} onChoose={onChoose} />
      ))}
      {records('chosenRows', { items: chosen, total: chosen.length })}
      {records('newPrograms')}
      {records('changed')}
      {records('added')}
    </>
  );
}
