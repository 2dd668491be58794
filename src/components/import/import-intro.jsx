import { useTranslation } from 'react-i18next';

import { Column } from '#src/components/layout/column.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useServices } from '#src/hooks/use-services.js';

export function ImportIntro() {
  const { t } = useTranslation();
  const { files } = useServices();

  return (
    <>
      <Column gap="xs">
        <Text level={2} variant="heading">
          {t('import:intro.title')}
        </Text>
        <Text color="muted">{t('import:intro.message')}</Text>
      </Column>
      {files.onDrop ? <Notice icon="tray-arrow-down" message={t('browser:drop')} /> : null}
      <RowGroup>
        <ListRow detail={t('import:intro.rosterDetail')} icon="table-account" title={t('import:intro.roster')} />
        <ListRow detail={t('import:intro.medicationsDetail')} icon="pill" title={t('import:intro.medications')} />
        <ListRow
          detail={t('import:intro.authorizationsDetail')}
          icon="file-certificate-outline"
          title={t('import:intro.authorizations')}
        />
        <ListRow detail={t('import:intro.fhirDetail')} icon="hospital-box-outline" title={t('import:intro.fhir')} />
      </RowGroup>
      <Text variant="detail">{t('import:intro.limits')}</Text>
    </>
  );
}
