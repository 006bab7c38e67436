const path = require('node:path');

exports.ASSET_PATTERN = /\.(jpg|m4a|mp4|otf|png|tflite|ttf|wav|webp)$/;

/** Like Metro, replaces an asset file by a module that exports its id in the asset registry. */
exports.process = (_source, assetPath) => {
  const { dir, name, ext } = path.parse(assetPath);
  const asset = {
    fileSystemLocation: dir,
    name,
    type: ext.slice(1),
    scales: [1],
  };
  return {
    code: `module.exports = require('@react-native/assets-registry/registry').registerAsset(${JSON.stringify(asset)});`,
  };
};
