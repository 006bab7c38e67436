import type initializeCanvasKit from 'canvaskit-wasm';

/** Defined by a script tag in index.html, because CanvasKit's loader cannot be bundled. */
declare const CanvasKitInit: typeof initializeCanvasKit;

CanvasKitInit().then(canvasKit => {
  // A browser clears a WebGL canvas once it is presented, which would leave thumbnails blank.
  const getWebGLContext = canvasKit.GetWebGLContext;
  canvasKit.GetWebGLContext = canvas =>
    getWebGLContext(canvas, { preserveDrawingBuffer: 1, antialias: 0 });
  Object.assign(window, { CanvasKit: canvasKit });

  // Skia reads the global when it is imported, so nothing may import it before this point.
  require('./start-preview').startPreview();
});
