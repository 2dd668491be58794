import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { routes } from '#src/navigation/routes.js';
import { taskLabel } from '#src/tasks/task-words.js';

import { TaskChoices } from './task-choices.jsx';
import { TaskHeading } from './task-heading.jsx';

/** A VisitTask of the user's own visit. A tap does not change its height, so the cards below it stay under the thumb. */
export function TaskCard({ visit, item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { own } = item;

  return (
    <Card>
      <Row>
        <Column grow>
          <TaskHeading item={item} />
        </Column>
        <View style={styles.corner}>
          {own ? (
            <IconButton
              color="primary"
              icon="note-edit-outline"
              label={t('tasks:result.open', { name: taskLabel(own) })}
              onPress={() => navigation.navigate(routes.taskResult, pick(own, 'clientId', 'id', 'day'))}
            />
          ) : null}
        </View>
      </Row>
      <TaskChoices item={item} visit={visit} />
      {own?.notes ? <Text>{own.notes}</Text> : null}
      <RecordStanding record={own} />
    </Card>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  corner: { alignSelf: 'flex-start', height: sizes.target, margin: -spacing.sm, marginLeft: 0, width: sizes.target },
}));
