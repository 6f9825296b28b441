import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

export const SHEET_MOTION_MS = 220;

/**
 * Holds a bottom sheet at `level` until the rider drags it. The library loses its place when its
 * snap points change as it moves, or while its screen is hidden, so it is put back afterwards.
 * Returns props for the sheet and for its handle.
 */
export function useSheetLevel(level, heights, onLevel) {
  const sheet = useRef(null);
  const isHeld = useRef(false);
  const isFocused = useIsFocused();

  useEffect(() => {
    isHeld.current = false;
    const putBack = () => isHeld.current || sheet.current?.snapToIndex(level);
    const timer = setTimeout(putBack, 2 * SHEET_MOTION_MS);
    return () => clearTimeout(timer);
  }, [level, heights, isFocused]);

  function arrive(index) {
    if (index === level || !isFocused) return;
    if (isHeld.current && index >= 0) onLevel(index);
    else sheet.current?.snapToIndex(level);
  }

  const hold = () => (isHeld.current = true);

  return {
    sheetProps: { ref: sheet, index: level, snapPoints: heights, onChange: arrive },
    handleProps: { onTouchStart: hold, onPointerDown: hold },
  };
}
