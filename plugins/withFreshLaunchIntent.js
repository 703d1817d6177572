const withActivityCode = require('./withActivityCode');

const kotlin = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * When Android brings a closed app back, it hands over the link or shortcut that first opened it.
 * That would log an attack that did not happen, so such a start is made a plain one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withActivityCode(config, { tag: 'fresh-launch-intent', kotlin });
