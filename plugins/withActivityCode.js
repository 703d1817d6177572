const { withMainActivity } = require('expo/config-plugins');
const addCode = require('./addCode');

/**
 * Adds Kotlin to the Android activity's `onCreate`, before the app starts.
 * @type {import('expo/config-plugins').ConfigPlugin<{ tag: string, kotlin: string }>}
 */
module.exports = (config, { tag, kotlin }) =>
  withMainActivity(config, addCode({ tag, code: kotlin, anchor: /super\.onCreate\(/, offset: 0 }));
