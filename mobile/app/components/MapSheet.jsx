import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { palette, radii, shadows, sizes, spacing } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { SHEET_MOTION_MS, useSheetLevel } from '../hooks/useSheetLevel';

export const SHEET = { low: 0, half: 1, full: 2 };
export const GRIP_HEIGHT = 22;

const MIN_STEP = 40;
const HALF_SHARE = 0.7;
/** On a small phone, the half-open sheet takes more than its share to show this much. */
const MIN_HALF_BODY = 210;

// The library's own ground presents itself to screen readers as a slider.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

export const SHEET_LOOK = {
  // Left accessible, the sheet would be one element to VoiceOver, hiding its controls.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  animateOnMount: false,
  animationConfigs: { duration: SHEET_MOTION_MS },
  enableDynamicSizing: false,
  backgroundComponent: Ground,
  // Attached, the sheet sits in a 'hidden' box of its own, which a browser would scroll too.
  detached: Platform.OS === 'web',
};

export const SheetGrip = () => (
  <View style={styles.grip}>
    <View style={styles.gripLine} />
  </View>
);

// The library mounts its handle as a component, so a changing header reaches it by context.
const HandleContext = createContext(null);
const Handle = () => useContext(HandleContext);

/**
 * The sheet over a map, or a side panel on a wide screen. At its lowest it shows just `header`,
 * which also drags it. `children` is a function of the height that lies out of sight, below the
 * screen's edge or behind a footer. `onCover` hears how much of the map is hidden, at its `left`
 * or its `bottom`, and how much of that even the `lowest` sheet hides.
 */
export function MapSheet(props) {
  const { areaHeight, footerHeight = 0, level, onLevel, onCover, header, hidden, children } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [headerHeight, setHeaderHeight] = useState(MIN_STEP);

  const heights = useMemo(() => {
    const low = Math.min(headerHeight + footerHeight, areaHeight - 2 * MIN_STEP);
    const half = Math.max(low + MIN_HALF_BODY, Math.round(areaHeight * HALF_SHARE));
    return [low, Math.min(half, areaHeight - MIN_STEP), areaHeight];
  }, [headerHeight, footerHeight, areaHeight]);

  const { sheetProps, handleProps } = useSheetLevel(level, heights, onLevel);

  // Fully open, the sheet hides the map anyway, so the map keeps its half-open frame.
  const covered = heights[Math.min(level, SHEET.half)];
  const [lowest] = heights;
  useEffect(() => {
    onCover(isWide ? { left: sizes.panel } : { bottom: covered, lowest });
  }, [onCover, isWide, covered, lowest]);

  if (isWide) {
    return (
      <View style={styles.panel}>
        {header}
        {children(footerHeight)}
      </View>
    );
  }

  // A browser gives a covered screen no height, after which the library's sheet loses its place.
  if (!isFocused && Platform.OS === 'web') return null;

  const isFull = level === SHEET.full;
  // A keyboard can reach what the lowest sheet hides.
  const reveal = () => level === SHEET.low && onLevel(SHEET.half);
  const handle = (
    <View
      {...handleProps}
      aria-hidden={hidden}
      inert={hidden}
      onLayout={({ nativeEvent: { layout } }) => layout.height && setHeaderHeight(layout.height)}
    >
      <Pressable
        role="button"
        aria-label={t(isFull ? 'common.collapseSheet' : 'common.expandSheet')}
        hitSlop={spacing.md}
        onPress={() => onLevel(isFull ? SHEET.low : level + 1)}
      >
        <SheetGrip />
      </Pressable>
      {header}
    </View>
  );

  return (
    <HandleContext value={handle}>
      <BottomSheet
        {...SHEET_LOOK}
        {...sheetProps}
        enableContentPanningGesture={false}
        handleComponent={Handle}
      >
        <View aria-hidden={hidden} inert={hidden} onFocus={reveal} style={styles.body}>
          {children(areaHeight - heights[level] + footerHeight)}
        </View>
      </BottomSheet>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.white,
    pointerEvents: 'none',
    ...shadows.sheet,
  },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  gripLine: { width: 60, height: 3, borderRadius: radii.pill, backgroundColor: palette.grip },
  body: { flex: 1 },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.panel,
    paddingTop: spacing.lg,
    backgroundColor: palette.white,
    ...shadows.sheet,
  },
});
