import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../../app/useEditor';
import { BACKDROPS } from '../../../catalog/backdrops';
import { ColorPicker } from '../../../components/color/ColorPicker';
import { Grid } from '../../../components/layout/Grid';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Sheet } from '../../../components/modal/Sheet';
import type { Background } from '../../../project/schema/scene';
import { useColors } from '../../../theme/useColors';
import { useEditorContext } from '../editor-context';
import { ArtworkTile } from './ArtworkTile';
import type { EditorSheetProps } from './sheet-props';

export function BackgroundSheet({
  isVisible,
  onClose,
}: EditorSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { paper } = useColors();
  const { editScene } = useEditorContext();
  const background = useEditorState(state => state.scene.background);
  const [kind, setKind] = useState(background.kind);

  function setBackground(nextBackground: Background): void {
    editScene(scene => ({ ...scene, background: nextBackground }));
  }

  function selectBackdrop(backdropId: string): void {
    setBackground({ kind: 'backdrop', backdropId });
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('add.backdrop')}
      isBackdropDimmed={false}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('add.backdrop')}
        options={[
          { value: 'backdrop', label: t('add.backdrop.felt') },
          { value: 'color', label: t('add.backdrop.color') },
        ]}
        value={kind}
        onChange={setKind}
        className="mb-3"
      />
      {kind === 'color' ? (
        <ColorPicker
          value={background.kind === 'color' ? background.color : paper}
          onCommit={color => setBackground({ kind, color })}
        />
      ) : (
        <Grid columnCount={2} gap={8}>
          {BACKDROPS.map(backdrop => (
            <ArtworkTile
              key={backdrop.id}
              item={backdrop}
              pictureClassName="aspect-video"
              isSelected={
                background.kind === 'backdrop' &&
                background.backdropId === backdrop.id
              }
              onPress={() => selectBackdrop(backdrop.id)}
            />
          ))}
        </Grid>
      )}
    </Sheet>
  );
}
