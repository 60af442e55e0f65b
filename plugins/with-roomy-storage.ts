// AsyncStorage caps its Android database at 6 MB, and the checklist has no cap.
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });

export default withRoomyStorage;
