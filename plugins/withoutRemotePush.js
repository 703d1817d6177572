const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes back the push entitlement that expo-notifications adds, since every notification here is local.
 * Expo runs the plugins' changes in reverse, so this one must be listed first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
