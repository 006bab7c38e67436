import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkerboard } from '../../../components/film/Checkerboard';
import { FrameBox } from '../../../components/film/FrameBox';
import { PosterCanvas } from '../../../components/film/PosterCanvas';
import type { ExportPlan } from '../../../export/export-plan';

interface ExportPreviewProps {
  plan: ExportPlan;
  maxHeight: number;
  hasWatermark?: boolean;
  /** Lies over the frame. */
  children?: ReactNode;
}

export function ExportPreview({
  plan,
  maxHeight,
  hasWatermark,
  children,
}: ExportPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <FrameBox
      frameSize={plan.size}
      maxHeight={maxHeight}
      label={t('export.preview')}
      renderFrame={size => (
        <>
          {plan.isTransparent && <Checkerboard />}
          <PosterCanvas
            cartoon={plan.cartoon}
            size={size}
            isTransparent={plan.isTransparent}
            hasWatermark={hasWatermark}
          />
          {children}
        </>
      )}
    />
  );
}
