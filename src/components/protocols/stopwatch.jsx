import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { stopwatchText } from '#src/protocols/protocol-words.js';

/** The time since an instant. Only this is drawn again each second. It takes Text's props. */
export function Stopwatch({ since, ...text }) {
  const format = useFormat();
  const now = useNow(every(1000, since));

  return (
    <Text color="lamp" maxFontSizeMultiplier={1.2} role="timer" variant="figure" {...text}>
      {stopwatchText(format, now - since)}
    </Text>
  );
}
