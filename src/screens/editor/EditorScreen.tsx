import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useEditor, useProjectFormat } from '../../app/useEditor';
import { useHaptics } from '../../app/useHaptics';
import { Screen } from '../../components/layout/Screen';
import { useEdit } from '../../components/hooks/useEdit';
import { useLayout } from '../../theme/useLayout';
import { CloseGuard } from './components/CloseGuard';
import { EditorHeader } from './components/EditorHeader';
import { EditorLayout } from './components/EditorLayout';
import {
  ProjectThumbnail,
  type ThumbnailHandle,
} from './components/ProjectThumbnail';
import {
  EditorContextProvider,
  useEditorContext,
  useViewState,
} from './editor-context';
import { createEditorView } from './editor-view';
import { useEditorLifecycle } from './hooks/useEditorLifecycle';
import { useSaveFailureToast } from './hooks/useSaveFailureToast';
import {
  PuppetryProvider,
  useCreatePuppetry,
} from './puppetry/puppetry-context';
import { UnsavedSpeechDialog } from './puppetry/UnsavedSpeechDialog';
import { EditorSheets } from './sheets/EditorSheets';

const PHONE_PIXELS_PER_SECOND = 53;
const TABLET_PIXELS_PER_SECOND = 106;

function EditorContent(): React.JSX.Element {
  const { view } = useEditorContext();
  const isFullScreen = useViewState(state => state.isFullScreen);
  const thumbnail = useRef<ThumbnailHandle>(null);
  const puppetry = useCreatePuppetry();
  useEditorLifecycle();
  useSaveFailureToast();

  async function prepareToClose(): Promise<boolean> {
    await puppetry.session.finishTake('user');
    if (puppetry.session.hasUnsavedSpeech()) {
      // Closing the panel shows UnsavedSpeechDialog.
      view.store.setState({ panel: null });
      return false;
    }
    await thumbnail.current?.updateThumbnail();
    return true;
  }

  return (
    <Screen
      variant="editor"
      hasBottomInset={false}
      header={isFullScreen ? null : <EditorHeader />}
    >
      <ProjectThumbnail ref={thumbnail} />
      <View className="flex-1 bg-background">
        <PuppetryProvider value={puppetry}>
          <EditorLayout />
          <UnsavedSpeechDialog />
        </PuppetryProvider>
      </View>
      <EditorSheets />
      <CloseGuard onBeforeClose={prepareToClose} />
    </Screen>
  );
}

export function EditorScreen(): React.JSX.Element {
  const { isTablet } = useLayout();
  const editor = useEditor();
  const format = useProjectFormat();
  const editFunctions = useEdit();
  const triggerHaptic = useHaptics();
  const [view] = useState(() =>
    createEditorView(
      isTablet ? TABLET_PIXELS_PER_SECOND : PHONE_PIXELS_PER_SECOND,
    ),
  );
  const context = useMemo(
    () => ({ ...editFunctions, editor, view, format, triggerHaptic }),
    [editFunctions, editor, view, format, triggerHaptic],
  );
  return (
    <EditorContextProvider value={context}>
      <EditorContent />
    </EditorContextProvider>
  );
}
