import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { routes } from '#src/navigation/routes.js';
import { selectFormDrafts } from '#src/store/drafts.js';

/** Leads to the unfinished forms, and takes no room while there are none. */
export function DraftsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector((state) => selectFormDrafts(state).length);

  return count === 0 ? null : (
    <RowGroup>
      <ListRow
        icon="file-edit-outline"
        title={t('drafts:count', { count })}
        onPress={() => navigation.navigate(routes.drafts)}
      />
    </RowGroup>
  );
}
