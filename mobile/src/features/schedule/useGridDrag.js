import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const DRAG_THRESHOLD_PX = 6;

/**
 * Dragging within a grid of equal cells. A cell calls `setPressedGame` when it is pressed, `areaRef` marks the view
 * that the cells fill, and `onDrop(game, cell)` is called on release. `drag` is `{ game, cell }` or null.
 */
export function useGridDrag(rows, onDrop) {
  const [drag, setDrag] = useState(null);
  const [pointer] = useState(() => new Animated.ValueXY());
  const areaRef = useRef(null);
  const pressedGame = useRef(null);
  const latest = useRef({ rows, onDrop });
  useEffect(() => {
    latest.current = { rows, onDrop };
  });

  const [responder] = useState(() => {
    // The area is measured on every move, because the page can scroll during a drag.
    const locateCell = ({ moveX, moveY }, onLocated) =>
      areaRef.current.measureInWindow((left, top, width, height) => {
        const [x, y] = [moveX - left, moveY - top];
        const cells = latest.current.rows[Math.floor((y / height) * latest.current.rows.length)]?.cells;
        pointer.setValue({ x, y });
        onLocated(cells?.[Math.floor((x / width) * cells.length)]);
      });
    const endDrag = () => {
      pressedGame.current = null;
      setDrag(null);
    };

    return PanResponder.create({
      onStartShouldSetPanResponderCapture() {
        pressedGame.current = null;
        return false;
      },
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Boolean(pressedGame.current) && Math.hypot(dx, dy) > DRAG_THRESHOLD_PX,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, gesture) =>
        locateCell(gesture, cell => {
          const game = pressedGame.current;
          if (game) setDrag(previous => (previous && previous.cell === cell ? previous : { game, cell }));
        }),
      onPanResponderRelease(_event, gesture) {
        const game = pressedGame.current;
        endDrag();
        locateCell(gesture, cell => cell && cell.game?.id !== game.id && latest.current.onDrop(game, cell));
      },
      onPanResponderTerminate: endDrag,
    });
  });

  return {
    drag,
    pointer,
    areaRef,
    panHandlers: responder.panHandlers,
    setPressedGame: game => (pressedGame.current = game),
  };
}
