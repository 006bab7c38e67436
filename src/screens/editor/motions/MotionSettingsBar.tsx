import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MotionSettings } from '../../../animation/motions/bake-motion';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';

const SPEEDS = [
  { name: 'slow', value: 0.7 },
  { name: 'normal', value: 1 },
  { name: 'fast', value: 1.4 },
] as const;
/** The Repeat button steps through these. */
const CYCLE_COUNTS = [1, 2, 3, 5, 10];

interface MotionSettingsBarProps {
  settings: MotionSettings;
  onChange: (settings: MotionSettings) => void;
}

export function MotionSettingsBar({
  settings,
  onChange,
}: MotionSettingsBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isMirrored, cycleCount } = settings;
  const nextCycleCount = CYCLE_COUNTS.find(count => count > cycleCount) ?? 1;
  return (
    <View className="flex-row flex-wrap justify-center gap-2 pt-1">
      <SegmentedControl
        label={t('motions.speed')}
        options={SPEEDS.map(({ name, value }) => ({
          value,
          label: t(`motions.speed.${name}`),
        }))}
        value={settings.speed}
        onChange={speed => onChange({ ...settings, speed })}
        className="min-w-[190px] flex-1"
      />
      <View className="flex-row gap-2">
        <IconButton
          icon={FlipHorizontal}
          label={t('motions.mirror')}
          isSelected={isMirrored}
          onPress={() => onChange({ ...settings, isMirrored: !isMirrored })}
        />
        <Button
          variant="neutral"
          size="small"
          icon={Repeat}
          label={`${cycleCount}×`}
          aria-label={t('motions.repeat', { cycleCount })}
          tone={cycleCount > 1 ? 'accent' : undefined}
          className="min-w-[74px]"
          onPress={() => onChange({ ...settings, cycleCount: nextCycleCount })}
        />
      </View>
    </View>
  );
}
