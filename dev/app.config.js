const config = require('../app.config');

// Expo Go and the browser take no native configuration, so the plugins are left out.
module.exports = { ...config, platforms: ['ios', 'android', 'web'], plugins: [] };
