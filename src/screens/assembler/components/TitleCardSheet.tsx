import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ColorSwatches } from '../../../components/color/ColorSwatches';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { FrameBox } from '../../../components/film/FrameBox';
import { PosterCanvas } from '../../../components/film/PosterCanvas';
import { Sheet } from '../../../components/modal/Sheet';
import { Slider } from '../../../components/slider/Slider';
import { TextField } from '../../../components/controls/TextField';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  isolateContent,
  TITLE_CARD_COLORS,
} from '../../../project/cartoon-items';
import { removeContent } from '../../../project/cartoon-operations';
import {
  MAX_TITLE_CARD_SECONDS,
  MAX_TITLE_CARD_TEXT_LENGTH,
  MIN_TITLE_CARD_SECONDS,
} from '../../../project/limits';
import { getSceneSize } from '../../../project/scene-size';
import type { Project, TitleCard } from '../../../project/schema/project';
import { useLayout } from '../../../theme/useLayout';
import { findExceededLimit } from '../find-exceeded-limit';

interface TitleCardSheetProps {
  isVisible: boolean;
  project: Project;
  card: TitleCard;
  onSave: (card: TitleCard) => void;
  onClose: () => void;
  onHidden: () => void;
}

export function TitleCardSheet({
  isVisible,
  project,
  card,
  onSave,
  onClose,
  onHidden,
}: TitleCardSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { height, isLandscape } = useLayout();
  const { formatSeconds } = useFormatters();
  const [draft, setDraft] = useState(card);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const limit = findExceededLimit(removeContent(project, card.id), draft);

  function changeDraft(change: Partial<TitleCard>): void {
    setDraft(previous => ({ ...previous, ...change }));
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      size={isLandscape ? 'compact' : 'regular'}
      isDisabled={limit !== null}
      onPress={() => onSave(draft)}
    />
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('assembler.titleCard')}
      subtitle={limit === null ? undefined : t(`limit.${limit}`)}
      subtitleTone="warning"
      // In landscape, a footer above the keyboard would leave no room for the field.
      trailing={isLandscape && saveButton}
      footer={!isLandscape && saveButton}
      onClose={
        draft.text === card.text ? onClose : () => setIsConfirmingDiscard(true)
      }
      onHidden={onHidden}
    >
      <View className="gap-2">
        <FrameBox
          frameSize={getSceneSize(project.aspect)}
          maxHeight={height * 0.2}
          renderFrame={size => (
            <PosterCanvas
              cartoon={isolateContent(project, draft)}
              size={size}
            />
          )}
        />
        <TextField
          label={t('assembler.text')}
          isLabelHidden
          placeholder={t('assembler.textPlaceholder')}
          value={draft.text}
          maxLength={MAX_TITLE_CARD_TEXT_LENGTH}
          multiline
          className="pt-1"
          onChangeText={text => changeDraft({ text })}
        />
        <ColorSwatches
          swatches={TITLE_CARD_COLORS}
          value={draft.bgColor}
          onChange={bgColor => changeDraft({ bgColor })}
        />
        <Slider
          label={t('assembler.length')}
          min={MIN_TITLE_CARD_SECONDS}
          max={MAX_TITLE_CARD_SECONDS}
          step={0.5}
          value={draft.durationSec}
          formatValue={formatSeconds}
          onCommit={durationSec => changeDraft({ durationSec })}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title={t('assembler.discardTitle')}
        confirmLabel={t('common.discard')}
        isDestructive
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          setDraft(card);
        }}
        // iOS cannot dismiss the sheet while it presents the dialog.
        onHidden={draft === card ? onClose : undefined}
      />
    </Sheet>
  );
}
