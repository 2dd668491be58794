import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { followUpAt, takesFollowUp } from '#domain/medications/follow-ups.js';
import { isAboutPatch } from '#domain/medications/patches.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

export function FollowUpSection({ entry, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { records, loading } = useRecords('addenda', { clientId: entry.clientId, from: entry.day, to: entry.day });
  const followUps = records.filter((one) => one.medAdminId === entry.id && !isAboutPatch(one));

  if (loading || (followUps.length === 0 && !takesFollowUp(entry))) return null;

  return (
    <Section title={t('medications:followUp.title')}>
      {followUps.map((followUp) => (
        <Card key={followUp.id}>
          <Text>{followUp.text}</Text>
          {followUp.painScale == null ? null : (
            <Text variant="label">{t('medications:followUp.pain', { score: followUp.painScale })}</Text>
          )}
          <Byline record={followUp} />
        </Card>
      ))}
      {followUps.length === 0 ? (
        <Notice
          action={{
            title: t('medications:followUp.record'),
            onPress: () => navigation.navigate(routes.followUp, entryParams(entry)),
          }}
          icon="clipboard-pulse-outline"
          message={t('medications:followUp.dueAt', { when: whenLabel(format, followUpAt(entry), today) })}
        />
      ) : null}
    </Section>
  );
}
