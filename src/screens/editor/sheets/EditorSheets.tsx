import { SoundPickerSheet } from '../audio/SoundPickerSheet';
import { useEditorContext, useViewState } from '../editor-context';
import { AddSheet } from './AddSheet';
import { BackgroundSheet } from './BackgroundSheet';
import { PropSheet } from './PropSheet';
import { SceneSheet } from './SceneSheet';

export function EditorSheets(): React.JSX.Element {
  const { view } = useEditorContext();
  const sheet = useViewState(state => state.sheet);
  const closeSheet = (): void => view.store.setState({ sheet: null });
  return (
    <>
      <AddSheet isVisible={sheet === 'add'} onClose={closeSheet} />
      <BackgroundSheet
        isVisible={sheet === 'background'}
        onClose={closeSheet}
      />
      <PropSheet isVisible={sheet === 'props'} onClose={closeSheet} />
      <SceneSheet isVisible={sheet === 'scenes'} onClose={closeSheet} />
      <SoundPickerSheet isVisible={sheet === 'sounds'} onClose={closeSheet} />
    </>
  );
}
