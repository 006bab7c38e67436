import type { SkCanvas } from '@shopify/react-native-skia';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOUTH_SETS } from '../../../catalog/faces';
import { Button } from '../../../components/controls/Button';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { InkPad } from '../../../components/ink-pad/InkPad';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Sheet } from '../../../components/modal/Sheet';
import {
  MOUTH_SHAPES,
  type MouthShape,
} from '../../../project/schema/character';
import { drawWithPaint } from '../../../render/draw-shapes';
import { setFaceSet } from '../../../rig/face-placement';
import { useLayout } from '../../../theme/useLayout';
import { OVERLAY_COLORS } from '../canvas/overlay-colors';
import { PAD_CENTER, useMouthPads } from '../hooks/useMouthPads';
import { useRig } from '../rig-context';

// The ovals that suggest each shape, in pad pixels.
const GUIDE_WIDTH = 400;
const GUIDE_HEIGHTS: Record<MouthShape, number> = {
  closed: 16,
  mid: 140,
  open: 300,
};

function drawGuide(canvas: SkCanvas, shape: MouthShape): void {
  const height = GUIDE_HEIGHTS[shape];
  const oval = {
    x: PAD_CENTER.x - GUIDE_WIDTH / 2,
    y: PAD_CENTER.y - height / 2,
    width: GUIDE_WIDTH,
    height,
  };
  drawWithPaint({ color: OVERLAY_COLORS.gridDot, strokeWidth: 5 }, paint =>
    canvas.drawOval(oval, paint),
  );
}

interface MouthDrawingSheetProps {
  /** The sheet opens when it mounts, and can be unmounted once this is called. */
  onHidden: () => void;
}

export function MouthDrawingSheet({
  onHidden,
}: MouthDrawingSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { character, contentBounds, editCharacter } = useRig();
  const { pads, saveShapes } = useMouthPads(
    character.mouth?.drawnShapes ?? null,
  );
  const [status, setStatus] = useState<'open' | 'confirmingDiscard' | 'closed'>(
    'open',
  );
  const [activeShape, setActiveShape] = useState<MouthShape>('closed');
  const drawUnderlay = useCallback(
    (canvas: SkCanvas) => drawGuide(canvas, activeShape),
    [activeShape],
  );
  const blankShape = MOUTH_SHAPES.find(shape => pads[shape].isEmpty);
  const isModified = MOUTH_SHAPES.some(shape => pads[shape].isModified);

  const saving = useMutation({
    mutationFn: saveShapes,
    onSuccess: drawnShapes => {
      editCharacter(current => {
        const { mouth } = setFaceSet(
          current,
          'mouth',
          MOUTH_SETS[0].id,
          contentBounds,
        );
        return { ...current, mouth: mouth && { ...mouth, drawnShapes } };
      });
      setStatus('closed');
    },
  });

  return (
    <Sheet
      isVisible={status !== 'closed'}
      isScrollable={false}
      title={t('rig.ownMouth.title')}
      trailing={
        <Button
          size="compact"
          label={t(blankShape ? 'rig.ownMouth.next' : 'common.save')}
          isDisabled={pads[activeShape].isEmpty}
          isLoading={saving.isPending}
          onPress={() =>
            blankShape ? setActiveShape(blankShape) : saving.mutate()
          }
        />
      }
      onClose={() => setStatus(isModified ? 'confirmingDiscard' : 'closed')}
      onHidden={onHidden}
    >
      <View
        className={
          isLandscape ? 'flex-1 gap-2 px-4' : 'h-[400px] shrink gap-2 px-4 pb-2'
        }
      >
        <SegmentedControl
          label={t('rig.ownMouth.shape')}
          options={MOUTH_SHAPES.map(shape => ({
            value: shape,
            label: t(`rig.ownMouth.${shape}`),
            icon: pads[shape].isEmpty ? undefined : Check,
          }))}
          value={activeShape}
          onChange={setActiveShape}
        />
        {saving.isError && (
          <InlineMessage message={t('rig.ownMouth.saveFailed')} />
        )}
        <InkPad
          key={activeShape}
          pad={pads[activeShape]}
          label={t('rig.ownMouth.pad')}
          drawUnderlay={drawUnderlay}
          className="flex-1"
        />
      </View>
      <ConfirmDialog
        isVisible={status === 'confirmingDiscard'}
        isDestructive
        title={t('rig.ownMouth.discard')}
        confirmLabel={t('common.discard')}
        onConfirm={() => setStatus('closed')}
        onCancel={() => setStatus('open')}
      />
    </Sheet>
  );
}
