const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for Apple's push capability, which local notifications don't need.
 * List this before it: the plugin listed first has the last word.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
