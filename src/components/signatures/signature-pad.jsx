import { useRef } from 'react';

import { PAD, pathOf, withNewStroke, withPoint } from '#domain/signatures/strokes.js';

import { SignatureDrawing } from './signature-drawing.jsx';

/**
 * Takes a signature from a finger. Keep it out of anything that scrolls. `onChange` gets a function from the strokes to the new
 * strokes, as a state's setter does.
 */
export function SignaturePad({ label, strokes, onChange }) {
  const scale = useRef(1);
  const finger = useRef(null);

  // Android measures `locationX` from another view once the finger has left the pad, so a stroke goes by `pageX`.
  const pointOf = ({ pageX, pageY }) => [
    (pageX - finger.current.left) * scale.current,
    (pageY - finger.current.top) * scale.current,
  ];

  function begin({ nativeEvent }) {
    const { identifier, locationX, locationY, pageX, pageY } = nativeEvent;

    finger.current = { identifier, left: pageX - locationX, top: pageY - locationY };

    const point = pointOf(nativeEvent);

    onChange((before) => withNewStroke(before, point));
  }

  function move({ nativeEvent }) {
    const touch = nativeEvent.touches.find(({ identifier }) => identifier === finger.current.identifier);
    const point = touch && pointOf(touch);

    if (point) onChange((before) => withPoint(before, point));
  }

  return (
    <SignatureDrawing
      label={label}
      path={pathOf(strokes)}
      onLayout={({ nativeEvent: { layout } }) => (scale.current = PAD.width / (layout.width || PAD.width))}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderTerminationRequest={() => false}
      onStartShouldSetResponder={() => true}
    />
  );
}
