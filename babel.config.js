module.exports = {
  // nativewind/babel includes the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which the React Native preset leaves untransformed.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
