import { makeStyles } from '@rneui/themed';

import { Button } from '../button.jsx';
import { Text } from '../text.jsx';
import { Column } from './column.jsx';
import { Row } from './row.jsx';

/**
 * A heading and its children.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail] Shown beside the title, such as a total.
 * @param {object} [props.action] A Button's props.
 * @param {string} [props.gap] A spacing token.
 */
export function Section({ title, detail, action, gap = 'md', children }) {
  const styles = useStyles();

  return (
    <Column gap={gap}>
      <Row style={styles.head}>
        <Text level={2} style={styles.title} variant="heading">
          {title}
        </Text>
        {detail ? (
          <Text tabular color="muted" variant="label">
            {detail}
          </Text>
        ) : null}
        {action ? <Button compact style={styles.action} variant="clear" {...action} /> : null}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  head: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginRight: -spacing.md, marginVertical: -spacing.sm, maxWidth: '55%' },
}));
