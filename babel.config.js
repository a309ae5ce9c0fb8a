export default {
  presets: ['babel-preset-expo'],
  plugins: [['transform-inline-environment-variables', {include: ['API_URL', 'SENTRY_DSN']}]],
  // Jest runs CommonJS, where pages are loaded by `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
