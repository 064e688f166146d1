module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      './bundling/inlineServerUrl',
      { address: process.env.HEREABOUTS_SERVER_URL, allowCleartext: api.env('development') },
    ],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
});
