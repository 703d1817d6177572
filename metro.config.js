const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not when it is first named, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The browser build has app.json compiled into it, which Metro's cache does not know.
config.cacheVersion += JSON.stringify(require('./app.json'));

config.resolver.assetExts.push('woff2');

// A phone in Expo Go asks the dev server for its forecast. The route is loaded at the first request.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (request.url.split('?')[0] !== '/forecast') return metro(request, response, next);
  return require('tsx/cjs/api')
    .require('./server/devForecast.ts', __filename)
    .answerForecast(request, response);
};

module.exports = config;
