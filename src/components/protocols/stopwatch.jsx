import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { stopwatchText } from '#src/protocols/protocol-words.js';

/** The time since an instant, for the `evening` background. Only this is drawn again each second. */
export function Stopwatch({ since, variant = 'figure' }) {
  const format = useFormat();
  const now = useNow(every(1000, since));

  return (
    <Text color="lamp" maxFontSizeMultiplier={1.2} role="timer" variant={variant}>
      {stopwatchText(format, now - since)}
    </Text>
  );
}
