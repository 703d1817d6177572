const { getDefaultConfig } = require('expo/metro-config');
const { trimLibrary } = require('./scripts/trimLibrary');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not when it is first named, so launch pays only for Home.
// Babel turns imports into requires, because Expo's own transform gives each export a getter: a twelfth more code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// The browser build has app.json compiled into it, which Metro's cache does not know.
config.cacheVersion += JSON.stringify(require('./app.json'));

config.resolver.assetExts.push('woff2');

// Metro takes a library whole, and a browser loads all of it before the log button. Only the app may import these two
// there, or a second copy would come in.
const trimmed = new Map(['valibot', '@react-navigation/native'].map((name) => [name, trimLibrary(name)]));
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && !context.dev && trimmed.has(name)
    ? { type: 'sourceFile', filePath: trimmed.get(name) }
    : context.resolveRequest(context, name, platform);

// A phone in Expo Go asks the dev server for its forecast. The route is loaded at the first request.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (request.url.split('?')[0] !== '/forecast') return metro(request, response, next);
  return require('tsx/cjs/api')
    .require('./server/devForecast.ts', __filename)
    .answerForecast(request, response);
};

module.exports = config;
