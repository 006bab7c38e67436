import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { normalizeLine } from '../../project/text';
import { AppModal } from './AppModal';
import { Dialog } from './Dialog';
import { TextField } from '../controls/TextField';

interface PromptDialogProps {
  isVisible: boolean;
  title: string;
  /** Names the text field. */
  label: string;
  initialValue: string;
  /** In Unicode code points. */
  maxLength: number;
  confirmLabel?: string;
  /** Receives one trimmed line that is not empty. */
  onConfirm: (text: string) => void;
  onCancel: () => void;
}

export function PromptDialog({
  isVisible,
  title,
  label,
  initialValue,
  maxLength,
  confirmLabel,
  onConfirm,
  onCancel,
}: PromptDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  if (!isVisible && draft !== null) {
    setDraft(null);
  }
  const text = draft ?? initialValue;
  const line = normalizeLine(text);

  function submitText(): void {
    if (line !== '') {
      onConfirm(line);
    }
  }

  return (
    // Once the text is edited, only Cancel discards it.
    <AppModal
      isVisible={isVisible}
      onClose={text === initialValue ? onCancel : () => Keyboard.dismiss()}
    >
      <Dialog
        title={title}
        confirmLabel={confirmLabel ?? t('common.save')}
        isConfirmDisabled={line === ''}
        onConfirm={submitText}
        onCancel={onCancel}
      >
        <TextField
          label={label}
          isLabelHidden
          placeholder={label}
          value={text}
          maxLength={maxLength}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onChangeText={setDraft}
          onSubmitEditing={submitText}
        />
      </Dialog>
    </AppModal>
  );
}
