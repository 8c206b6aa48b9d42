const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, and expo-task-manager the `fetch` background
 * mode. Plugins modify a file in reverse order, so this one must be listed first.
 */
module.exports = function withoutUnusedCapabilities(appConfig) {
  const configWithoutPush = withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
  return withInfoPlist(configWithoutPush, (config) => {
    const { UIBackgroundModes } = config.modResults;
    config.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return config;
  });
};
