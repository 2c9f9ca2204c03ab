module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro and Vite understand import(); Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
