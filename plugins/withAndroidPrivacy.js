const { cp } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/**
 * Adds what the app config has no setting for: a release manifest without INTERNET, and the
 * backup rules of Android 12 and later. Both are in `android/`, beside this file.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidPrivacy(config) {
  const withFiles = withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const sources = path.join(platformProjectRoot, "app/src");
      await cp(path.join(projectRoot, "plugins/android"), sources, { recursive: true });
      return mod;
    },
  ]);

  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
};
