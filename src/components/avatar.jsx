import { Avatar as ThemedAvatar } from '@rneui/themed';

import { Text } from './text.jsx';

/**
 * A person's initials in a disc, which screen readers skip.
 *
 * @param {{ name: string, size?: number }} props
 */
export function Avatar({ name, size = 44 }) {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);

  // The library's `title` grows with the phone's text size, and would spill out of the disc.
  return (
    <ThemedAvatar aria-hidden size={size}>
      <Text allowFontScaling={false} color="primary" variant={size < 40 ? 'label' : 'strong'}>
        {[first, others.at(-1)].join('').toUpperCase()}
      </Text>
    </ThemedAvatar>
  );
}
