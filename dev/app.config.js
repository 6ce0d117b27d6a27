module.exports = {
  name: 'Takelet',
  slug: 'takelet-dev',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: require.resolve('../assets/images/favicon.png') },
};
