import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { DialogSizeContext } from '../../theme/dialog-size-context';
import { useThemeName } from '../../theme/theme-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { useFadeDuration } from '../../theme/useFadeDuration';
import { joinClassNames } from '../class-names';
import { SurfaceContext } from '../surface';
import { ToastOutlet } from '../toast/ToastOutlet';
import {
  createModalQueue,
  ModalQueueContext,
  useModalPresentation,
} from './modal-queue';

export interface AppModalProps {
  isVisible: boolean;
  /** Called on a backdrop press and on the system's back action. */
  onClose: () => void;
  /** Called once the modal is off screen, when a system sheet or picker can be presented. */
  onHidden?: () => void;
  isBackdropDimmed?: boolean;
  children: ReactNode;
}

/** The full-screen layer under every sheet and dialog. */
export function AppModal({
  isVisible,
  onClose,
  onHidden,
  isBackdropDimmed = true,
  children,
}: AppModalProps): React.JSX.Element | null {
  const theme = useThemeName();
  const fadeDuration = useFadeDuration();
  const { isPresented, endPresentation } = useModalPresentation(isVisible);
  const [nestedQueue] = useState(createModalQueue);
  // Callers clear their state on close; the last visible content stays for the fade-out.
  const [content, setContent] = useState(children);
  if (isVisible && content !== children) {
    setContent(children);
  }

  function handleHidden(): void {
    endPresentation();
    onHidden?.();
  }

  if (!isPresented) {
    return null;
  }
  // onModalHide precedes the native dismissal, whose end only iOS reports.
  const hiddenHandler =
    Platform.OS === 'ios'
      ? { onDismiss: handleHidden }
      : { onModalHide: handleHidden };
  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={fadeDuration}
      animationOutTiming={fadeDuration}
      hasBackdrop={false}
      style={styles.modal}
      onBackButtonPress={onClose}
      {...hiddenHandler}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <ThemeScope
          theme={theme}
          className="flex-1 overflow-hidden"
          onAccessibilityEscape={onClose}
        >
          <View
            collapsable={false}
            className={joinClassNames(
              'absolute inset-0',
              isBackdropDimmed && 'bg-black/60',
            )}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            <ModalQueueContext value={nestedQueue}>
              <DialogSizeContext value={null}>
                <SurfaceContext value="card">{content}</SurfaceContext>
              </DialogSizeContext>
            </ModalQueueContext>
          </KeyboardAvoidingView>
          {isVisible && <ToastOutlet />}
          {/* Blocks a second press during the fade-out. */}
          {!isVisible && (
            <View collapsable={false} className="absolute inset-0" />
          )}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});
