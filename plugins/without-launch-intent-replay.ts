import { CodeGenerator, withMainActivity, type ConfigPlugin } from "expo/config-plugins";

const RESET_INTENT_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent = android.content.Intent.makeMainActivity(componentName)`;

/**
 * Android recreates an activity with the intent that first launched it, which would open a call file a second time.
 * This replaces that intent before expo-linking reads it.
 */
export const withoutLaunchIntentReplay: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: RESET_INTENT_SOURCE,
      tag: "without-launch-intent-replay",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return activityConfig;
  });
