const { AndroidConfig, withAndroidColors, withAndroidColorsNight } = require('expo/config-plugins');

const { widgetColors } = require('../constants/widgetColors.js');

const paint = (scheme) => (config) => {
  for (const [name, color] of Object.entries(widgetColors)) {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name, value: color[scheme] });
  }
  return config;
};

/** Gives the Android widgets the theme's colours. The app's resources override the module's own. */
module.exports = (config) => withAndroidColorsNight(withAndroidColors(config, paint('light')), paint('dark'));
