module.exports = {
  name: 'Midrail (development)',
  slug: 'midrail',
  scheme: 'midrail',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
