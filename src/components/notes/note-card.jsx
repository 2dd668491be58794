import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { splitByMatches } from '#domain/notes/note-search.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';

import { EarlierVersions } from './earlier-versions.jsx';
import { RemoveNoteButton } from './remove-note-button.jsx';

export const NoteCard = memo(function NoteCard({ note, words }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const { user, isSupervisor } = useAccount();
  const own = user.id === note.userId;
  const { id, day, clientId } = note;
  const marked = (text) =>
    splitByMatches(text, words).map((part, index) =>
      part.match ? (
        <NativeText key={index} style={styles.match}>
          {part.text}
        </NativeText>
      ) : (
        part.text
      ),
    );

  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap="xs">
          {note.category ? (
            <Text color="primary" variant="label">
              {marked(note.category)}
            </Text>
          ) : null}
          <Text>{marked(note.text)}</Text>
        </Column>
        {own ? (
          <IconButton
            icon="pencil-outline"
            label={t('notes:edit')}
            style={styles.edit}
            onPress={() => navigation.navigate(routes.noteEditor, { id, day, clientId })}
          />
        ) : null}
        {!own && isSupervisor ? <RemoveNoteButton note={note} style={styles.edit} /> : null}
      </Row>
      {note.updatedAt > note.createdAt ? (
        <Text variant="detail">{t('notes:edited', { time: format.dateTime(note.updatedAt) })}</Text>
      ) : null}
      <Byline record={note} />
      <RecordStanding record={note} />
      {note.history ? <EarlierVersions note={note} /> : null}
    </Card>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  match: { backgroundColor: colors.lamp },
  edit: { marginRight: -spacing.md, marginTop: -spacing.md },
}));
