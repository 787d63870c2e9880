// Checks that the projects made by `expo prebuild` keep the notebook on the phone.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import configPlugins from "expo/config-plugins.js";

const project = process.argv[2];
const readText = (path) => readFileSync(join(project, path), "utf8");
const readXml = (path) => configPlugins.XML.readXMLAsync({ path });
const appSource = (path) => join(project, "android/app/src", path);

function autolinking(command, platform) {
  const args = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync("npx", args, { cwd: project, encoding: "utf8" }));
}

function libraryManifests() {
  const expoModules = autolinking("resolve", "android").modules.flatMap(({ projects }) => projects);
  const others = Object.values(autolinking("react-native-config", "android").dependencies);
  return [...expoModules, ...others.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path));
}

test("an Android release asks for no permission, nor does any library in it", async () => {
  const libraries = libraryManifests();
  assert.ok(libraries.some((path) => path.includes("expo-file-system")));
  const own = ["main", "release"].map((set) => appSource(`${set}/AndroidManifest.xml`));

  // As Gradle merges them: a later manifest overrules an earlier one.
  const asked = new Set();
  for (const path of [...libraries, ...own]) {
    const { manifest } = await readXml(path);
    const tags = ["uses-permission", "uses-permission-sdk-23"];
    for (const { $: permission } of tags.flatMap((tag) => manifest[tag] ?? [])) {
      if (permission["tools:node"] === "remove") asked.delete(permission["android:name"]);
      else asked.add(permission["android:name"]);
    }
  }
  assert.deepEqual([...asked], []);
});

test("Android copies nothing to the cloud or to another device", async () => {
  const { manifest } = await readXml(appSource("main/AndroidManifest.xml"));
  const application = manifest.application[0].$;
  assert.equal(application["android:allowBackup"], "false");
  assert.equal(application["android:dataExtractionRules"], "@xml/data_extraction_rules");

  const rules = await readXml(appSource("main/res/xml/data_extraction_rules.xml"));
  for (const route of ["cloud-backup", "device-transfer"]) {
    const [{ exclude }] = rules["data-extraction-rules"][route];
    assert.ok(exclude.some(({ $: rule }) => rule.domain === "file" && rule.path === "."));
  }
});

test("iOS links the module that keeps the store out of iCloud", () => {
  const { modules } = autolinking("resolve", "apple");
  const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);
  assert.ok(subscribers.includes("BackupExclusionSubscriber"));
});

test("iOS declares no tracking and no collected data", () => {
  const manifest = readText("ios/Caseburrow/PrivacyInfo.xcprivacy");
  assert.match(manifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(manifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test("iOS asks for no permission, and doesn't show the store in Files", () => {
  assert.doesNotMatch(readText("ios/Caseburrow/Info.plist"), /UsageDescription|UIFileSharing/);
});
