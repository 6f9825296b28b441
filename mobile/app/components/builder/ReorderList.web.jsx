// In a browser, the phone's draggable list misplaces its rows once it has scrolled.
import { closestCenter, DndContext, PointerSensor, useSensor, useSensors } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

// The library would read out ids. A screen reader has each row's Move up and Move down.
const say = () => undefined;
const SILENT = {
  announcements: { onDragStart: say, onDragOver: say, onDragEnd: say, onDragCancel: say },
};
// The list stays still until a row nears its edge.
const AUTO_SCROLL = { threshold: { x: 0, y: 0.12 }, acceleration: 4 };

function SortableRow({ id, item, index, isShown, renderRow }) {
  const { node, setNodeRef, listeners, transform, transition, isDragging } = useSortable({
    id,
  });
  useEffect(() => {
    if (isShown) node.current.scrollIntoView({ block: 'start' });
  }, [isShown, node]);

  const style = {
    position: 'relative',
    zIndex: Number(isDragging),
    transform: `translateY(${transform?.y ?? 0}px)`,
    transition,
  };
  return (
    <div ref={setNodeRef} style={style}>
      {renderRow({ item, index, handleProps: listeners, isDragged: isDragging })}
    </div>
  );
}

export function ReorderList({ items, idOf, shownId, renderRow, onMove, header, footer, style }) {
  const sensors = useSensors(useSensor(PointerSensor));
  const ids = items.map(idOf);
  return (
    <ScrollView style={style}>
      {header}
      <DndContext
        sensors={sensors}
        accessibility={SILENT}
        autoScroll={AUTO_SCROLL}
        collisionDetection={closestCenter}
        onDragEnd={({ active, over }) => onMove(ids.indexOf(active.id), ids.indexOf(over?.id))}
      >
        <SortableContext items={ids} strategy={verticalListSortingStrategy}>
          {items.map((item, index) => (
            <SortableRow
              key={ids[index]}
              id={ids[index]}
              item={item}
              index={index}
              isShown={ids[index] === shownId}
              renderRow={renderRow}
            />
          ))}
        </SortableContext>
      </DndContext>
      {footer}
    </ScrollView>
  );
}
