import { makeStyles } from '@rneui/themed';

import { Column } from '#src/components/layout/column.jsx';

import { TaskChoices } from './task-choices.jsx';
import { TaskHeading } from './task-heading.jsx';

/** A VisitTask as a row of Home's "To do" list. */
export function NextTask({ visit, item, onTap }) {
  const styles = useStyles();

  return (
    <Column style={styles.row}>
      <TaskHeading item={item} />
      <TaskChoices item={item} visit={visit} onTap={onTap} />
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ row: { paddingVertical: spacing.md } }));
