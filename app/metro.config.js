const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// echarts imports tslib, whose default entry leaves its helpers undefined under Metro.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'tslib' ? 'tslib/tslib.es6.js' : name, platform);

module.exports = config;
