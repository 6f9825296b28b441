import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { GRIP_HEIGHT, SHEET_LOOK, SheetGrip } from '../MapSheet';
import { SegmentDetails } from './SegmentDetails';

const MAX_SHARE_OF_AREA = 0.72;

/** One road, in a sheet just tall enough for it. `onCover` hears that height. */
export function SegmentSheet({ areaHeight, onCover, ...details }) {
  const { onClose } = details;
  const isWide = useIsWide();
  const [contentHeight, setContentHeight] = useState(areaHeight / 2);
  const height = Math.min(contentHeight + GRIP_HEIGHT, areaHeight * MAX_SHARE_OF_AREA);
  const snapPoints = useMemo(() => [height], [height]);

  useEffect(() => {
    onCover(isWide ? 0 : height);
  }, [onCover, isWide, height]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => back.remove();
    }, [onClose]),
  );

  const content = (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height && setContentHeight(layout.height)}
    >
      <SegmentDetails {...details} />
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
