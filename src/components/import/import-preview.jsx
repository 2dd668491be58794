import { useTranslation } from 'react-i18next';

import { differenceText, leftOutLines } from '#domain/import/wording.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';

import { ImportProblems } from './import-problems.jsx';
import { PreviewList } from './preview-list.jsx';

const ICONS = {
  clients: 'account-multiple-outline',
  medOrders: 'pill',
  locations: 'map-marker-outline',
  programs: 'folder-outline',
};

function PlannedRecord({ item }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{item.name}</Text>
        {item.detail ? <Text variant="detail">{item.detail}</Text> : null}
        {item.flag ? (
          <Row>
            <Chip label={t(`flags:${item.flag}.title`)} tone="warning" />
          </Row>
        ) : null}
        {item.differences.map((difference) => (
          <Text key={difference.field}>{differenceText(t, difference)}</Text>
        ))}
      </Column>
    </Card>
  );
}

export function ImportPreview({ preview }) {
  const { t } = useTranslation();
  const leftOut = leftOutLines(t, preview);
  const usable = preview.counts.length > 0;
  const cause = usable ? 'nothingNew' : 'nothingUsable';

  return (
    <>
      {preview.batches.length === 0 ? (
        <Notice
          announce
          message={t(`import:nothingToSave.${cause}.message`)}
          title={t(`import:nothingToSave.${cause}.title`)}
          tone={usable ? 'success' : 'neutral'}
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
      <PreviewList Item={PlannedRecord} list={preview.forReview} name="forReview" />
      <ImportProblems preview={preview} />
      {leftOut.length > 0 ? (
        <Section gap="xs" title={t('import:leftOutTitle')}>
          {leftOut.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Section>
      ) : null}
      {['newPrograms', 'changed', 'added'].map((name) => (
        <PreviewList key={name} Item={PlannedRecord} list={preview[name]} name={name} />
      ))}
    </>
  );
}
