import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { applyCodeEdit, CODE_LENGTH } from '../../../auth/credentials';
import { joinClassNames } from '../../../components/class-names';
import { ControlText } from '../../../components/text/ControlText';
import { useThemeName } from '../../../theme/theme-context';

const CELL_INDICES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One cell per digit, under an invisible field that takes typing, pasting and autofill. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): React.JSX.Element {
  const { t } = useTranslation();
  const theme = useThemeName();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (isInvalid) {
      return 'border-danger-text';
    }
    return isFocused && index === code.length
      ? 'border-accent-text'
      : 'border-outline';
  }

  return (
    <View className="w-full max-w-[340px]">
      <View aria-hidden className="flex-row gap-2">
        {CELL_INDICES.map(index => (
          <View
            key={index}
            className={joinClassNames(
              'min-h-[60px] flex-1 items-center justify-center rounded-card border-[1.5px] bg-card',
              getBorderClass(index),
            )}
          >
            <ControlText variant="largeTitle" isNumeric>
              {code[index]}
            </ControlText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance={theme}
        style={styles.input}
        onChangeText={text => onChange(applyCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
});
