import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

/**
 * The only user of the draggable list, so that it is simple to replace. `renderRow` gets
 * `{ item, index, startDrag, isDragged }`.
 */
export function ReorderList({ items, renderRow, onMove, header, footer, style }) {
  return (
    <DraggableFlatList
      data={items}
      keyExtractor={({ id }) => id}
      initialNumToRender={items.length}
      renderItem={({ item, getIndex, drag, isActive }) =>
        renderRow({ item, index: getIndex(), startDrag: drag, isDragged: isActive })
      }
      onDragEnd={({ from, to }) => onMove(from, to)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={[styles.fill, style]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
