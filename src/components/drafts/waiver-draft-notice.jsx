import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { routes } from '#src/navigation/routes.js';
import { selectDraft } from '#src/store/drafts.js';

/** Offers the unsaved changes to a waiver note that has since been sent. Its editor saves them as an addendum. */
export function WaiverDraftNotice({ note: { id, day, clientId, sync } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useSelector((state) => Boolean(selectDraft(state, `waiver/${id}`)));
  const open = () => navigation.navigate(routes.waiverNoteEditor, { id, day, clientId });

  return hasDraft && !sync ? (
    <Notice
      action={{ title: t('drafts:sentNote.action'), onPress: open }}
      icon="history"
      message={t('drafts:sentNote.message')}
      tone="warning"
    />
  ) : null;
}
