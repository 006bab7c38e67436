import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../images/Icon';
import type { ReorderController } from './useReorderDrag';

interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  controller: ReorderController;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

export function DragHandle({
  itemLabel,
  index,
  itemCount,
  controller,
  onReorder,
}: DragHandleProps): React.JSX.Element {
  const { t } = useTranslation();
  const { startDrag, moveDrag, endDrag } = controller;
  const gesture = usePanGesture({
    disableReanimated: true,
    // Activates before the scroll view does.
    minDistance: 1,
    onActivate: () => startDrag(index),
    onUpdate: event => moveDrag(event.translationY),
    onDeactivate: event => endDrag(event.canceled),
  });
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('reorder.moveUp') }] : []),
    ...(index < itemCount - 1
      ? [{ name: 'moveDown', label: t('reorder.moveDown') }]
      : []),
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('reorder.handle', { name: itemLabel })}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onReorder(
            index,
            nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1,
          )
        }
        className="h-11 w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} size={21} tone="secondary" />
      </View>
    </GestureDetector>
  );
}
