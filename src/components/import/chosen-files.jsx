import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';

export function ChosenFiles({ files, locked, onAdd, onRemove }) {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <RowGroup>
        {files.map((file) => (
          <ListRow
            key={file.name}
            detail={t('import:kilobytes', { size: Math.ceil(file.size / 1024) })}
            icon="file-document-outline"
            right={
              locked ? null : (
                <IconButton
                  icon="close"
                  label={t('import:removeFile', { name: file.name })}
                  onPress={() => onRemove(file)}
                />
              )
            }
            title={file.name}
          />
        ))}
      </RowGroup>
      {locked ? null : <Button compact icon="plus" title={t('import:addFile')} variant="outline" onPress={onAdd} />}
    </Column>
  );
}
