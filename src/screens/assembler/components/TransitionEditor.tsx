import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Chip } from '../../../components/controls/Chip';
import { Slider } from '../../../components/slider/Slider';
import { useFormatters } from '../../../i18n/useFormatters';
import { MAX_TRANSITION_SECONDS } from '../../../project/limits';
import {
  type Transition,
  TRANSITION_TYPES,
} from '../../../project/schema/project';

interface TransitionEditorProps {
  label: string;
  transition: Transition;
  onChange: (transition: Transition) => void;
}

export function TransitionEditor({
  label,
  transition,
  onChange,
}: TransitionEditorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const isCut = transition.type === 'cut';
  return (
    <Card isTinted className="my-1.5 flex-1 px-2 pt-1">
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-x-1"
      >
        {TRANSITION_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            aria-checked={type === transition.type}
            label={t(`assembler.transition.${type}`)}
            size="dense"
            isSelected={type === transition.type}
            className="flex-auto"
            onPress={() => onChange({ ...transition, type })}
          />
        ))}
      </View>
      <Slider
        label={t('assembler.length')}
        min={0}
        max={MAX_TRANSITION_SECONDS}
        step={0.1}
        value={isCut ? 0 : transition.durationSec}
        formatValue={formatSeconds}
        isDisabled={isCut}
        className="px-1.5"
        onCommit={durationSec => onChange({ ...transition, durationSec })}
      />
    </Card>
  );
}
