import { ListItem, makeStyles } from '@rneui/themed';
import { useWindowDimensions } from 'react-native';

import { sentence } from '#src/i18n/sentence.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

/**
 * A line of a list or a menu, usually in a RowGroup.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail] Shown below the title.
 * @param {string|number} [props.value] Shown at the end of the line.
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.left] Takes the place of the icon.
 * @param {React.ReactNode} [props.right] Follows the value, or drops below the title under large text.
 * @param {boolean} [props.danger]
 * @param {string|string[]} [props.label] What a screen reader says of a row that can be pressed.
 * @param {() => void} [props.onPress] Also adds the chevron.
 */
export function ListRow({ title, detail, value, icon, left, right, danger, label = [title, detail, value], onPress }) {
  const styles = useStyles();
  // Large text needs the row's whole width.
  const stacked = useWindowDimensions().fontScale > 1.15;
  const button = onPress && { 'aria-label': sentence(label), role: 'button', onPress: () => onPress() };
  // One fragment, because ListItem puts a spacer after each child but the last, even when the last is null.
  const content = (
    <>
      {icon ? <Icon color={danger ? 'danger' : 'primary'} name={icon} /> : left}
      <ListItem.Content>
        <Text color={danger ? 'danger' : 'text'} variant="strong">
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {stacked ? right : null}
      </ListItem.Content>
      {value == null ? null : (
        <Text tabular color="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {stacked ? null : right}
      {onPress ? <Icon name="chevron-right" style={styles.chevron} /> : null}
    </>
  );

  return <ListItem {...button}>{content}</ListItem>;
}

const useStyles = makeStyles(({ spacing }) => ({
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginHorizontal: -spacing.xs },
}));
