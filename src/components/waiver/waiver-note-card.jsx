import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { isBilled } from '#domain/waiver/waiver-units.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { useStandingLabel } from '#src/standing/use-standing.js';
import { useServiceName } from '#src/waiver/use-service-name.js';

export const WaiverNoteCard = memo(function WaiverNoteCard({ note, addenda = 0 }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(note);
  const navigation = useNavigation();
  const format = useFormat();
  const { id, day, clientId, activities, authorName, flags = [] } = note;
  const service = useServiceName()(note) ?? note.serviceCode;
  const billed = `${service} · ${note.voided ? t('fields:name.voided') : t('waiver:units', { count: note.units })}`;
  const amended = addenda > 0 && t('waiver:addendum.count', { count: addenda });
  const remarks = [...flags.map((flag) => t(`flags:${flag}.title`)), amended];

  return (
    <Card
      label={[format.day(day), billed, activities, ...remarks, authorName, format.dateTime(note.createdAt), standing]}
      onPress={() => navigation.navigate(routes.waiverNote, { id, day, clientId })}
    >
      <Row between wrap gap="xs">
        <Text variant="strong">{format.day(day)}</Text>
        <Chip label={billed} tone={isBilled(note) ? 'primary' : 'neutral'} />
      </Row>
      <Text numberOfLines={2}>{activities}</Text>
      <FlagList compact flags={flags} />
      {amended ? <Chip icon="text-box-plus-outline" label={amended} /> : null}
      <Byline record={note} />
    </Card>
  );
});
