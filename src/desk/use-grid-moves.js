import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { placeAfter, placeWithin, takesShiftOf } from './week-rows.js';

// A press that strays fewer pixels than this is a click.
const DRAG_FROM = 6;

/**
 * The keyboard and the mouse in the week's grid. The `cursor` is the GridPlace that has the focus. A shift that has been picked
 * up is `carried`, and the cursor is then where it would be put down.
 *
 * @param {object} grid
 * @param {import('./week-rows.js').WeekRow[]} grid.rows At least one.
 * @param {(shift: object) => boolean} grid.canMove
 * @param {(shift: object, to: { row: object, day: number, byMouse?: boolean }) => void} grid.onMove
 * @returns {object} Also `frame`, the handlers of the whole grid, and `cells`, the functions that its cells call.
 *   `refocus()` gives the focus back to the cursor.
 */
export function useGridMoves({ rows, canMove, onMove }) {
  // The row is kept by its id, because a colleague's change can add a row above it.
  const [spot, setSpot] = useState({ rowId: null, day: 0, index: 0, takesFocus: false });
  const [carried, setCarried] = useState(null);
  const pressed = useRef(null);
  const tookKey = useRef(false);
  const row = Math.max(
    0,
    rows.findIndex(({ id }) => id === spot.rowId),
  );
  const cursor = placeWithin(rows, { row, day: spot.day, index: spot.index });
  const goTo = ({ row: at, day, index }, takesFocus) => setSpot({ rowId: rows[at].id, day, index, takesFocus });

  function putDown() {
    const { shift, from, byMouse } = carried;

    setCarried(null);
    if (rows[row].id !== from.rowId || cursor.day !== from.day)
      onMove(shift, { row: rows[row], day: cursor.day, byMouse });
  }

  function putBack() {
    setSpot({ ...carried.from, takesFocus: !carried.byMouse });
    setCarried(null);
  }

  const atCursor = rows[row].cells[cursor.day][cursor.index];
  const pickUp = () => setCarried({ shift: atCursor, from: { ...cursor, rowId: rows[row].id } });

  function step(key) {
    const next = placeAfter(key, cursor, rows, { wholeCells: Boolean(carried) });

    if (!carried || takesShiftOf(rows[next.row], carried.from.rowId)) goTo(next, true);
  }

  function onKeyDownCapture(event) {
    const { key, altKey, ctrlKey, metaKey, repeat } = event;
    const whileCarrying = { ' ': putDown, Enter: putDown, Escape: putBack, Tab: putBack };
    const action = key.startsWith('Arrow')
      ? step
      : (carried ? whileCarrying : { ' ': atCursor && canMove(atCursor) && pickUp })[key];

    tookKey.current = Boolean(action);
    if (!action || altKey || ctrlKey || metaKey) return;
    event.preventDefault();
    event.stopPropagation();
    if (action === step || !repeat) action(key);
  }

  function onPointerMove({ buttons, clientX, clientY }) {
    const { x, y, shift, from } = pressed.current ?? {};

    if (buttons !== 1) pressed.current = null;
    else if (shift && canMove(shift) && Math.hypot(clientX - x, clientY - y) >= DRAG_FROM) {
      pressed.current = null;
      setCarried({ shift, from, byMouse: true });
    }
  }

  const frame = {
    onKeyDownCapture,
    // Firefox would press the button when Space comes up.
    onKeyUpCapture: (event) => tookKey.current && event.preventDefault(),
    onPointerMove,
    onPointerUp: () => carried?.byMouse && putDown(),
    onPointerLeave: () => carried?.byMouse && putBack(),
    onPointerDownCapture: () => carried && putBack(),
    // Once the focus is elsewhere, such as in the search box, a change to the rows must not take it back.
    onBlur({ currentTarget, relatedTarget }) {
      if (!relatedTarget || currentTarget.contains(relatedTarget)) return;
      setCarried(null);
      setSpot({ ...spot, takesFocus: false });
    },
  };

  const latest = useRef(null);

  useLayoutEffect(() => {
    latest.current = { rows, carried, goTo };
  });

  // These never change, so that a step draws only the two rows that it touches.
  const cells = useMemo(
    () => ({
      onFocus: (place) => !latest.current.carried && latest.current.goTo(place, false),
      onPointerDown({ clientX: x, clientY: y }, place, shift) {
        pressed.current = { x, y, shift, from: { ...place, rowId: latest.current.rows[place.row].id } };
      },
      onPointerOver(place) {
        const { carried: held, rows: all, goTo: go } = latest.current;

        if (!held?.byMouse) return;
        if (takesShiftOf(all[place.row], held.from.rowId)) go(place, false);
        else setSpot({ ...held.from, takesFocus: false });
      },
    }),
    [],
  );

  const refocus = useCallback(() => setSpot((old) => ({ ...old, takesFocus: true })), []);

  return { refocus, cursor, takesFocus: spot.takesFocus, carried, frame, cells };
}
