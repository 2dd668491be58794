import { useState } from 'react';

import { Input } from './input.jsx';

/**
 * Text that stands for a value. `onChange` gets the value, null when blank, or else the unreadable text itself, which
 * a schema refuses and a draft keeps. On leaving, the text is respelled to show how it was understood.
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
