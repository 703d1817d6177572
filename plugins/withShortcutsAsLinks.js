const { withAppDelegate, withMainActivity } = require('expo/config-plugins');
const addCode = require('./addCode');
const withActivityCode = require('./withActivityCode');

/** @param {string} prefix */
const swift = (prefix) => `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    guard let link = URL(string: "${prefix}" + shortcutItem.type) else { return completionHandler(false) }
    completionHandler(self.application(application, open: link, options: [:]))
  }`;

/**
 * The copy keeps the intent's flags, by which withFreshLaunchIntent knows a replay.
 * @param {string} prefix
 */
const kotlin = (prefix) => `  private fun asLink(given: android.content.Intent): android.content.Intent {
    val shortcut = expo.modules.quickactions.ExpoQuickActionsModule.convertShortcutIntent(given) ?: return given
    return android.content.Intent(given)
      .setAction(android.content.Intent.ACTION_VIEW)
      .setData(android.net.Uri.parse("${prefix}" + shortcut.id))
  }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(asLink(intent))
  }`;

/**
 * Turns a shortcut on the app's icon into the link that its id names. expo-linking keeps a link until JavaScript
 * takes it, whereas expo-quick-actions loses a shortcut that comes while JavaScript is not listening: on iOS at
 * every cold start under scenes, and on Android once the system has ended the app or closed its window.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const prefix = `${config.scheme}://`;
  const inClass = { tag: 'shortcuts-as-links', offset: 1 };
  config = withAppDelegate(
    config,
    addCode({ ...inClass, anchor: /^class AppDelegate:/, code: swift(prefix) }),
  );
  config = withMainActivity(
    config,
    addCode({ ...inClass, anchor: /^class MainActivity /, code: kotlin(prefix) }),
  );
  return withActivityCode(config, { tag: 'launch-shortcut', kotlin: '    intent = asLink(intent)' });
};
