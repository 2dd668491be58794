import uniqueId from 'lodash/uniqueId.js';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './confirm-dialog.jsx';
import { ConfirmContext } from './use-confirm.js';

/** Shows the questions of useConfirm over the whole app, one at a time. */
export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const settle = useRef(null);

  const confirm = useCallback((options) => {
    // A newer question, as from a double tap, declines the one before it.
    settle.current?.(false);
    Keyboard.dismiss();
    setQuestion({ id: uniqueId(), options });

    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  function answer(value) {
    setQuestion(null);
    settle.current(value);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question ? <ConfirmDialog key={question.id} {...question.options} onAnswer={answer} /> : null}
    </ConfirmContext>
  );
}
