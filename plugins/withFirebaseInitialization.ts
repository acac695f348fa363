import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

/** The plugin of @react-native-firebase/app 26 finds no insertion point in SDK 58's AppDelegate and only warns. */
const withFirebaseInitialization: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "firebase-initialization",
      src: appDelegateConfig.modResults.contents,
      newSrc: "    FirebaseApp.configure()",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return appDelegateConfig;
  });

export default withFirebaseInitialization;
