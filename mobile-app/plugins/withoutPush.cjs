const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for push notifications, and ours are all local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
