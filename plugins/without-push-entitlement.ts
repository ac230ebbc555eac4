import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** Removes the push entitlement that expo-notifications adds. Local notifications do not need it. */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults["aps-environment"];
    return plistConfig;
  });
