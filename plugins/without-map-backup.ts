import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

const EXCLUDE_DIRECTORY_SOURCE = `\
    var mapDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("map")
    var mapResourceValues = URLResourceValues()
    mapResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mapDirectory, withIntermediateDirectories: true)
    try? mapDirectory.setResourceValues(mapResourceValues)`;

/**
 * Keeps the directory of lib/map-files.ts out of iCloud backups: its tiles are large, and show where the user goes.
 * expo-file-system cannot set this attribute.
 */
export const withoutMapBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUDE_DIRECTORY_SOURCE,
      tag: "without-map-backup",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "    //",
    }).contents;
    return delegateConfig;
  });
