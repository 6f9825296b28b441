import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { sizes, spacing } from '../../constants/theme';

// The library's pan would otherwise take every swipe on the list, which then could not scroll.
const HANDLES = { left: 0, width: spacing.xs + sizes.touch };

/**
 * The only user of the draggable list, so that it is simple to replace. `renderRow` gets
 * `{ item, index, handleProps, isDragged }`. The row of `shownId` is scrolled into view.
 */
export function ReorderList({ items, idOf, shownId, renderRow, onMove, header, footer, style }) {
  const list = useRef(null);
  const shownIndex = items.findIndex((item) => idOf(item) === shownId);
  useEffect(() => {
    if (shownIndex >= 0) list.current?.scrollToIndex({ index: shownIndex, animated: false });
  }, [shownIndex]);

  // Rows are measured only once the list has had some height.
  const scrollNear = ({ index, averageItemLength }) =>
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });

  return (
    <DraggableFlatList
      ref={list}
      data={items}
      onScrollToIndexFailed={scrollNear}
      keyExtractor={idOf}
      initialNumToRender={items.length}
      renderItem={({ item, getIndex, drag, isActive }) =>
        renderRow({
          item,
          index: getIndex(),
          handleProps: { onPressIn: drag },
          isDragged: isActive,
        })
      }
      dragHitSlop={HANDLES}
      onDragEnd={({ from, to }) => onMove(from, to)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={[styles.fill, style]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
