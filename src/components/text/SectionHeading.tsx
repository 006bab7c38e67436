import { View } from 'react-native';
import { AppText } from './AppText';
import type { Tone } from '../tone';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
}

export function SectionHeading({
  title,
  detail,
  detailTone,
}: SectionHeadingProps): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-1 pb-2 pt-[18px]">
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        className="uppercase tracking-[0.72px]"
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone={detailTone}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
