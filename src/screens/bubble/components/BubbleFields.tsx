import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorSwatches } from '../../../components/color/ColorSwatches';
import { InkPad } from '../../../components/ink-pad/InkPad';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { TextField } from '../../../components/controls/TextField';
import { MAX_BUBBLE_TEXT_LENGTH } from '../../../project/limits';
import type { BubbleForm } from '../hooks/useBubbleForm';
import { FollowSection } from './FollowSection';
import { StylePicker } from './StylePicker';
import { TimingSection } from './TimingSection';

interface BubbleFieldsProps {
  form: BubbleForm;
  /** Hides the controls above the text field, which docks it under the stage. */
  isTyping: boolean;
}

export function BubbleFields({
  form,
  isTyping,
}: BubbleFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { bubble, updateBubble } = form;
  return (
    <>
      {!isTyping && (
        <>
          <SectionHeading title={t('bubble.style')} />
          <StylePicker
            value={bubble.style}
            onChange={style => updateBubble({ style })}
          />
          <SegmentedControl
            label={t('bubble.input')}
            options={[
              { value: 'type', label: t('bubble.type'), icon: KeyboardIcon },
              {
                value: 'handwrite',
                label: t('bubble.handwrite'),
                icon: Signature,
              },
            ]}
            value={form.inputMode}
            onChange={form.setInputMode}
            className="mt-3"
          />
        </>
      )}
      {form.inputMode === 'type' ? (
        <View className="mt-2.5 gap-1">
          <TextField
            label={t('bubble.text')}
            placeholder={t('bubble.placeholder')}
            isLabelHidden
            isHandwritten
            multiline
            maxLength={MAX_BUBBLE_TEXT_LENGTH}
            value={bubble.text}
            onChangeText={text => updateBubble({ text })}
          />
          <ColorSwatches
            value={bubble.textColor}
            onChange={textColor => updateBubble({ textColor })}
          />
        </View>
      ) : (
        <InkPad
          pad={form.inkPad}
          label={t('bubble.inkPad')}
          className="mt-2.5 h-[272px]"
          onChange={form.storeInk}
        />
      )}
      <TimingSection range={bubble} onChange={updateBubble} />
      <FollowSection
        characterId={bubble.attachedCharacterId}
        onChange={attachedCharacterId => updateBubble({ attachedCharacterId })}
      />
    </>
  );
}
