const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/**
 * Must finish before Skia is imported. Jest runs it inside each test's context, because
 * CanvasKit checks its arguments with `instanceof`.
 */
module.exports = async function loadCanvasKit() {
  global.CanvasKit = await initializeCanvasKit();
};
