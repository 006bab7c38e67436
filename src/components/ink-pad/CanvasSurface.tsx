import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import {
  type CanvasSession,
  type CanvasSettings,
  createCanvasSession,
  setContent,
  setSettings,
  setViewport,
} from '../../drawing/canvas/canvas-session';
import {
  type CanvasDecoration,
  ContentRecorder,
} from '../../drawing/canvas/content-recorder';
import type { Viewport } from '../../drawing/canvas/viewport';
import type { DrawingEditor } from '../../drawing/document/drawing-editor';
import type { CanvasEvent } from '../../drawing/tools/tool';
import { PictureView } from '../stage/PictureView';
import { useCanvasGesture } from './useCanvasGesture';
import { type UpdateSession, useCanvasSession } from './useCanvasSession';

export interface CanvasSurfaceProps {
  drawingEditor: DrawingEditor;
  /** Read by screen readers. */
  label: string;
  settings: CanvasSettings;
  decoration: CanvasDecoration;
  /** Each new object replaces the user's pan and zoom. */
  viewport: Viewport;
  onEvent: (event: CanvasEvent) => void;
}

function sendToSession<Value>(
  updateSession: UpdateSession,
  setValue: (session: CanvasSession, value: Value) => void,
  value: Value,
): void {
  scheduleOnUI(() => {
    'worklet';
    updateSession(session => setValue(session, value));
  });
}

/** Shows a drawing and takes its touches. Strokes, pan and zoom never leave the UI thread. */
export function CanvasSurface({
  drawingEditor,
  label,
  settings,
  decoration,
  viewport,
  onEvent,
}: CanvasSurfaceProps): React.JSX.Element {
  const { picture, updateSession } = useCanvasSession(
    () => createCanvasSession(settings, viewport),
    onEvent,
  );
  const gesture = useCanvasGesture(updateSession);
  const [recorder] = useState(() => new ContentRecorder());

  useEffect(
    () => sendToSession(updateSession, setSettings, settings),
    [updateSession, settings],
  );
  useEffect(
    () => sendToSession(updateSession, setViewport, viewport),
    [updateSession, viewport],
  );
  useEffect(() => {
    const sendContent = (): void =>
      sendToSession(
        updateSession,
        setContent,
        recorder.recordContent(drawingEditor.getDrawing(), decoration),
      );
    sendContent();
    return drawingEditor.store.subscribe(sendContent);
  }, [updateSession, recorder, drawingEditor, decoration]);
  useEffect(() => () => recorder.releaseImages(), [recorder]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <PictureView picture={picture} {...viewport.viewSize} />
      </View>
    </GestureDetector>
  );
}
