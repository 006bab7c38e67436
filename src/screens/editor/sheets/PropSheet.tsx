import { useTranslation } from 'react-i18next';
import type { Prop } from '../../../catalog/artwork-types';
import { PROPS } from '../../../catalog/props';
import { Grid } from '../../../components/layout/Grid';
import { Sheet } from '../../../components/modal/Sheet';
import { useLanguage } from '../../../i18n/useLanguage';
import { createPropLayer, findSpawnPoint } from '../../../project/create-node';
import { addNode } from '../../../project/node-operations';
import { useEditorContext } from '../editor-context';
import { ArtworkTile } from './ArtworkTile';
import type { EditorSheetProps } from './sheet-props';

export function PropSheet({
  isVisible,
  onClose,
}: EditorSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const { editor, view, format, editScene } = useEditorContext();

  function addProp({ id, title, sprite }: Prop): void {
    const { x, y } = findSpawnPoint(
      editor.store.getState().scene,
      format.aspect,
    );
    const layer = createPropLayer(title[language], id, {
      x,
      y: y - sprite.bounds.height / 2,
    });
    onClose();
    if (editScene(scene => addNode(scene, layer))) {
      editor.selectNode(layer.id);
      view.store.setState({ mode: 'move' });
    }
  }

  return (
    <Sheet isVisible={isVisible} title={t('add.props')} onClose={onClose}>
      <Grid columnCount={3} gap={8}>
        {PROPS.map(prop => (
          <ArtworkTile
            key={prop.id}
            item={prop}
            pictureClassName="mt-2 aspect-square w-4/5 self-center"
            onPress={() => addProp(prop)}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
