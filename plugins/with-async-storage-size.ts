import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const SIZE_IN_MB = "256";

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((item) => item.type !== "property" || item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: SIZE_IN_MB },
    ],
  }));
