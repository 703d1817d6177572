const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Adds Kotlin to the Android activity's `onCreate`, before the app starts.
 * @type {import('expo/config-plugins').ConfigPlugin<{ tag: string, kotlin: string }>}
 */
module.exports = (config, { tag, kotlin }) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: kotlin,
      tag,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return activity;
  });
