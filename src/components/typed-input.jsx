import { useState } from 'react';

import { Input } from './input.jsx';

/**
 * An Input whose text is parsed into a value, such as a date. When it loses the focus, the text is rewritten to show
 * how it was understood.
 *
 * @param {object} props
 * @param {*} props.value
 * @param {(text: string) => { value?: *, cause?: string }} props.parse Gives a `cause` for text that it cannot read.
 * @param {(value: *) => string} props.spell Writes a value as text.
 * @param {(text: string) => React.ReactNode} [props.renderRight] For a `right` that depends on the text.
 * @param {(value: *) => void} props.onChange Gets the value, or null when blank. Unreadable text is passed as it is, so
 *   that a draft keeps it and the schema refuses it.
 */
export function TypedInput({ value, parse, spell, renderRight, onChange, onBlur, ...rest }) {
  const [typing, setTyping] = useState(null);
  const settled = () =>
    value == null || value === '' || problemWith(value, parse) ? String(value ?? '') : spell(value);
  const text = typing && typing.value === value ? typing.text : settled();

  function type(typed) {
    const read = parse(typed);
    const next = read.cause ? typed : read.value;

    setTyping({ text: typed, value: next });
    onChange(next);
  }

  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={40}
      right={renderRight?.(text)}
      value={text}
      onBlur={() => {
        setTyping(null);
        onBlur?.();
      }}
      onChangeText={type}
      {...rest}
    />
  );
}

/** The message key for a value that is still unreadable text. */
export function problemWith(value, parse) {
  const cause = typeof value === 'string' && parse(value).cause;

  return cause ? `validation:typed.${cause}` : undefined;
}
