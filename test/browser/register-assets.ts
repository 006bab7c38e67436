// Import this before the artwork catalog, whose bitmaps Node cannot require.
require.extensions['.webp'] = (module, path) => {
  module.exports = path;
};
