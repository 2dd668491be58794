import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { routes } from '#src/navigation/routes.js';

import { ImportProblems } from './import-problems.jsx';

/** What a finished import saved, and the supervisor's next steps, such as setting up imported orders. */
export function ImportOutcome({ preview, total, editedMeanwhile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, forReview, newPrograms, withoutProgram, withoutPin } = preview;

  return (
    <>
      <Notice announce message={t('import:saved', { count: total })} title={t('import:finished')} tone="success" />
      {editedMeanwhile > 0 ? (
        <Notice message={t('import:editedMeanwhile', { count: editedMeanwhile })} tone="warning" />
      ) : null}
      {forReview.total > 0 ? (
        <Notice
          action={{ title: t('import:next.openReview'), onPress: () => navigation.navigate(routes.review) }}
          message={t('import:next.review', { count: forReview.total })}
          tone="warning"
        />
      ) : null}
      {counts.some((count) => count.entity === 'medOrders' && count.new > 0) ? (
        <Notice icon="pill" message={t('import:drafts')} />
      ) : null}
      {withoutProgram > 0 ? <Notice message={t('import:withoutProgram', { count: withoutProgram })} /> : null}
      {withoutPin > 0 ? (
        <Notice icon="map-marker-outline" message={t('import:withoutPin', { count: withoutPin })} />
      ) : null}
      {newPrograms.total > 0 ? (
        <Notice
          action={{ title: t('import:next.openPrograms'), onPress: () => navigation.navigate(routes.programs) }}
          message={t('import:next.programs')}
        />
      ) : null}
      <ImportProblems preview={preview} />
    </>
  );
}
