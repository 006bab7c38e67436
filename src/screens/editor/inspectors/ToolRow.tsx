import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';
import { ToolButton } from '../../../components/controls/ToolButton';
import { useHasSideInspector } from '../hooks/useHasSideInspector';

export interface Tool {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isHidden?: boolean;
  isDisabled?: boolean;
}

interface ToolRowProps {
  tools: readonly Tool[];
}

/** Scrolls sideways on a phone and wraps in a tablet's taller inspector. */
export function ToolRow({ tools }: ToolRowProps): React.JSX.Element {
  const hasSideInspector = useHasSideInspector();
  const buttons = tools.map(
    ({ isHidden, ...tool }) =>
      !isHidden && (
        <ToolButton
          key={tool.label}
          className={hasSideInspector ? 'w-1/3' : 'min-w-[56px] px-1.5'}
          {...tool}
        />
      ),
  );
  if (hasSideInspector) {
    return <View className="flex-row flex-wrap">{buttons}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="grow justify-around px-2"
    >
      {buttons}
    </ScrollView>
  );
}
