import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Card } from '../layout/Card';
import { Radio } from '../controls/Radio';
import { Row } from '../layout/Row';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  /** A second line, such as the reason why the action is disabled. */
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks the current option of a single choice. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. Once it is off screen it calls `onClose` and then the chosen action, which may present anything. */
export function ActionSheet({
  isVisible,
  title,
  subtitle,
  actions,
  onClose,
}: ActionSheetProps): React.JSX.Element {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  function runChosenAction(): void {
    if (chosenAction) {
      onClose();
      setChosenAction(null);
      chosenAction.onPress();
    }
  }

  return (
    <Sheet
      isVisible={isVisible && !chosenAction}
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      onHidden={runChosenAction}
    >
      <Card hasSeparators>
        {actions.map((action, index) => (
          <Row
            key={index}
            title={action.label}
            subtitle={action.detail}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            trailing={action.isSelected && <Radio isSelected />}
            aria-selected={action.isSelected}
            isDisabled={action.isDisabled}
            onPress={() => setChosenAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
