import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { removalDueAt } from '#domain/medications/patches.js';
import { Byline } from '#src/components/byline.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { useRemoval } from '#src/medications/use-patches.js';
import { routes } from '#src/navigation/routes.js';

/** Says when a dose's patch came off or is to come off. It shows nothing for any other dose. */
export function PatchNotice({ entry, order, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { removal, loading, complete } = useRemoval(entry);
  const removeAt = removalDueAt(entry, order);
  const onPress = () => navigation.navigate(routes.patchRemoval, entryParams(entry));

  if (removal)
    return (
      <Notice
        action={{ title: t('dosing:patch.correct'), onPress }}
        message={removal.patchNotes}
        title={t('dosing:patch.removed', { when: whenLabel(format, removal.patchRemovedAt, today) })}
        tone="success"
      >
        <Byline record={removal} />
      </Notice>
    );

  return removeAt && complete && !loading ? (
    <Notice
      action={{ title: t('dosing:patch.record'), onPress }}
      icon="clock-outline"
      title={t('dosing:patch.dueAt', { when: whenLabel(format, removeAt, today) })}
    />
  ) : null;
}
