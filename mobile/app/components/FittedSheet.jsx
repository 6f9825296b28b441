import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, shadows, sizes, spacing } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { BackStep } from '../navigation/BackStep';
import { TextLimit } from './AppText';
import { GRIP_HEIGHT, SHEET_LOOK, SheetGrip } from './MapSheet';

const MAX_SHARE_OF_AREA = 0.72;
// Any larger, and the main button lies out of sight on a small phone.
const MAX_TEXT_GROWTH = 1.4;

/** A sheet over a map, just tall enough for its content. `onCover` hears what it hides. */
export function FittedSheet({ areaHeight, onCover, onClose, children }) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [contentHeight, setContentHeight] = useState(areaHeight / 2);
  const height = Math.min(contentHeight + GRIP_HEIGHT, areaHeight * MAX_SHARE_OF_AREA);
  const snapPoints = useMemo(() => [height], [height]);

  useEffect(() => {
    onCover(isWide ? { left: sizes.panel } : { bottom: height });
  }, [onCover, isWide, height]);

  const content = (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height && setContentHeight(layout.height)}
    >
      <TextLimit value={MAX_TEXT_GROWTH}>{children}</TextLimit>
      {isFocused && <BackStep onBack={onClose} />}
    </View>
  );

  if (isWide) return <ScrollView style={styles.card}>{content}</ScrollView>;

  return (
    <BottomSheet
      {...SHEET_LOOK}
      enablePanDownToClose
      snapPoints={snapPoints}
      handleComponent={SheetGrip}
      onClose={onClose}
    >
      <BottomSheetScrollView>{content}</BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: sizes.panel,
    maxHeight: '80%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.white,
    ...shadows.sheet,
  },
});
