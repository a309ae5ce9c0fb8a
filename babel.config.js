const FOR_METRO = {plugins: ['./scripts/phone/loadImports.js']};

export default {
  presets: ['babel-preset-expo'],
  plugins: [['transform-inline-environment-variables', {include: ['API_URL', 'SENTRY_DSN']}]],
  env: {
    development: FOR_METRO,
    production: FOR_METRO,
    // Jest runs CommonJS, where pages are loaded by `require`.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
