// Selected keys only: the plugin and icon paths of app.json are relative to the project root.
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
