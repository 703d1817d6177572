const withActivityCode = require('./withActivityCode');

const kotlin = `    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/**
 * Keeps the diary out of Android's app switcher, which takes its picture before JavaScript can draw a cover.
 * Before Android 13 the only switch for that also blocks screenshots.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withActivityCode(config, { tag: 'private-recents', kotlin });
