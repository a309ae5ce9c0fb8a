export default {
  presets: ['babel-preset-expo'],
  plugins: [['transform-inline-environment-variables', {include: ['API_URL', 'SENTRY_DSN']}]],
};
