module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.TILLWELL_API_URL ?? '');

  if (api.env('production') && !/^https:\/\/[^\s/]\S*(?<!\/)$/.test(apiUrl)) {
    throw new Error(
      'A release bundle requires TILLWELL_API_URL to be an HTTPS URL without a trailing slash, ' +
        `such as https://api.example.com; received "${apiUrl}".`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['TILLWELL_API_URL'] }],
      // Must be the last plugin.
      'react-native-worklets/plugin',
    ],
    env: {
      // Rewrites imports so that a release bundle contains only the Paper components in use.
      production: { plugins: ['react-native-paper/babel'] },
    },
  };
};
