import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { isOpenTooLong } from '#domain/visits/visit-span.js';
import { Avatar } from '#src/components/avatar.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Stat } from '#src/components/stat.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { routes } from '#src/navigation/routes.js';
import { useOpenVisits } from '#src/visits/use-open-visits.js';

const MOST_ROWS = 4;

/** For a supervisor's Home: how many visits are open too long, and who is clocked in. */
export function TeamNow({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const { records, loading, complete, downloading } = useOpenVisits(userId);
  const known = complete && !loading;
  const tooLong = records.filter((visit) => isOpenTooLong(visit, now)).length;
  const seeAll = {
    title: t('home:team.seeAll', { total: records.length }),
    onPress: () => navigation.navigate(routes.openVisits, { userId }),
  };

  return (
    <>
      <Stat
        inline
        label={t('home:team.tooLong')}
        tone={tooLong ? 'danger' : undefined}
        value={known ? String(tooLong) : '—'}
        onPress={() => navigation.navigate(routes.openVisits, { userId, tooLong: true })}
      />
      <Section action={records.length > MOST_ROWS ? seeAll : undefined} title={t('home:team.clockedIn')}>
        {complete ? null : <NotDownloaded downloading={downloading} />}
        {known && records.length === 0 ? <Text color="muted">{t('home:team.nobody')}</Text> : null}
        {records.length > 0 ? (
          <RowGroup>
            {sortBy(records, 'inAt')
              .slice(0, MOST_ROWS)
              .map(({ id, day, userId: workerId, authorName, clientName, inAt }) => (
                <ListRow
                  key={id}
                  detail={t('home:team.with', { client: clientName, duration: format.duration(now - inAt) })}
                  left={<Avatar name={authorName} />}
                  title={authorName}
                  onPress={() => navigation.navigate(routes.visit, { id, day, userId: workerId })}
                />
              ))}
          </RowGroup>
        ) : null}
      </Section>
    </>
  );
}
