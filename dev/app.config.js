const {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
} = require('../app.config');

// Expo Go and the browser take no native configuration, so that part is left out.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
