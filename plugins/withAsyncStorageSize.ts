import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const DATABASE_SIZE_MB = 100;

/** Raises Android's default limit of 6 MB, at which a write to the sync queue would fail. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
