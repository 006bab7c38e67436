import CircleX from 'lucide-react-native/icons/circle-x';
import { type Ref, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { countCodePoints } from '../../project/text';
import { useThemeName } from '../../theme/theme-context';
import { useColors } from '../../theme/useColors';
import { AppText, MaxFontScaleContext } from '../text/AppText';
import { joinClassNames } from '../class-names';
import { IconButton } from './IconButton';
import { InlineMessage } from '../status/InlineMessage';
import { limitTextEdit } from './limit-text-edit';
import { SectionHeading } from '../text/SectionHeading';
import { useControlFill } from '../surface';

/** A single-line field shows its counter from this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, where a nearby title already names the field. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  /** In Unicode code points. */
  maxLength?: number;
  error?: string;
  isHandwritten?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  maxLength,
  error,
  isHandwritten = false,
  multiline = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const theme = useThemeName();
  const controlFill = useControlFill();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value);
  const hasCounter =
    maxLength !== undefined &&
    (multiline || length >= maxLength * COUNTER_THRESHOLD);
  const canClear = !multiline && value !== '' && inputProps.editable !== false;
  const focusBorder = isFocused ? 'border-accent-text' : 'border-transparent';

  return (
    <View className={className}>
      {!isLabelHidden && <SectionHeading title={label} />}
      <View
        className={joinClassNames(
          'rounded-card border-[1.5px]',
          controlFill,
          error ? 'border-danger-text' : focusBorder,
          !multiline && 'flex-row items-center',
        )}
      >
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={maxFontScale}
          keyboardAppearance={theme}
          placeholderTextColor={colors.secondary}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={joinClassNames(
            'px-3.5 text-primary',
            multiline
              ? 'max-h-32 min-h-[52px] pb-0 pt-3'
              : 'min-h-[49px] min-w-0 flex-1 py-0',
            isHandwritten ? 'font-handwriting text-[24px]' : 'text-[17px]',
          )}
          style={styles.input}
          onChangeText={text =>
            onChangeText(limitTextEdit(value, text, maxLength ?? Infinity))
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {hasCounter && (
          <AppText
            variant="caption"
            tone={length >= maxLength ? 'danger' : 'secondary'}
            isNumeric
            className={joinClassNames(multiline && 'self-end px-3 pb-2')}
          >
            {`${length} / ${maxLength}`}
          </AppText>
        )}
        {canClear && (
          <IconButton
            icon={CircleX}
            label={t('field.clear')}
            variant="plain"
            tone="secondary"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {error ? <InlineMessage message={error} className="px-1 pt-2" /> : null}
    </View>
  );
}

// The container's border is the focus indicator.
const styles = StyleSheet.create({
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});
