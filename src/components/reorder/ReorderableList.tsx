import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { DragHandle } from './DragHandle';
import { ReorderableItem } from './ReorderableItem';
import { useReorderDrag } from './useReorderDrag';

interface ReorderableListProps<Item> extends Pick<
  ScrollViewProps,
  'className' | 'contentContainerClassName' | 'contentContainerStyle'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item's drag handle for screen readers. */
  getLabel: (item: Item) => string;
  /** The item must render `dragHandle`, outside any button. Items may differ in height. */
  renderItem: (item: Item, index: number, dragHandle: ReactNode) => ReactNode;
  /** `toIndex` is the item's index after the move. */
  onReorder: (fromIndex: number, toIndex: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A scroll view whose items are reordered by their handles or by screen reader actions. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  header,
  footer,
  ...styleProps
}: ReorderableListProps<Item>): React.JSX.Element {
  const [heightsByKey] = useState(() => new Map<string, number>());
  const controller = useReorderDrag(
    () => items.map(item => heightsByKey.get(getKey(item)) ?? 0),
    onReorder,
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...styleProps}
      {...controller.scrollViewProps}
    >
      <View
        onLayout={event =>
          controller.setHeaderHeight(event.nativeEvent.layout.height)
        }
      >
        {header}
      </View>
      <View>
        {items.map((item, index) => (
          <ReorderableItem
            key={getKey(item)}
            index={index}
            drag={controller.drag}
            dragOffset={controller.dragOffset}
            onHeightChange={height => heightsByKey.set(getKey(item), height)}
          >
            {renderItem(
              item,
              index,
              <DragHandle
                itemLabel={getLabel(item)}
                index={index}
                itemCount={items.length}
                controller={controller}
                onReorder={onReorder}
              />,
            )}
          </ReorderableItem>
        ))}
      </View>
      {footer}
    </ScrollView>
  );
}
