import { useRef } from 'react';
import { useKeys } from '../../services/useKeys';

const ARROW_STEPS = { ArrowUp: [-1, 0], ArrowDown: [1, 0], ArrowLeft: [0, -1], ArrowRight: [0, 1] };

/** Moves keyboard focus between a grid's cells with the arrow keys. Returns `getFocusProps(rowIndex, columnIndex)`. */
export function useGridFocus() {
  const cellViews = useRef({});
  const focusedPosition = useRef(null);

  useKeys(event => {
    const step = ARROW_STEPS[event.key];
    if (!step || !focusedPosition.current) return;
    event.preventDefault();
    const target = focusedPosition.current.map((index, axis) => index + step[axis]);
    cellViews.current[target.join()]?.focus();
  });

  return (...position) => ({
    ref: view => {
      cellViews.current[position.join()] = view;
    },
    onFocus: () => (focusedPosition.current = position),
    onBlur: () => (focusedPosition.current = null),
  });
}
