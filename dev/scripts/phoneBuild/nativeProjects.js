import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';

import { projectPath, runExpo } from '../expo.js';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { readAndroidManifestAsync } = require('expo/config-plugins').AndroidConfig.Manifest;

const APP = projectPath('mobile-app');
const NOT_SOURCE = ['.expo', 'android', 'dist', 'ios', 'node_modules'];
const APP_GROUPS = 'com.apple.security.application-groups';
const HEALTH_POLICY = 'app.morrowleaf.healthpolicy.HealthPolicyActivity';

const readText = (...path) => readFileSync(join(...path), 'utf8');
const readPlist = (...path) => plist.parse(readText(...path));
const nameOf = ({ $ }) => $['android:name'];
const includes = (modules, name) => modules.some(({ packageName }) => packageName === name);

/** Generates both native projects in a copy of the app, since prebuild writes beside its sources. */
export async function checkNativeProjects(workspace) {
  const copy = projectPath(workspace);
  cpSync(APP, copy, { recursive: true, filter: (path) => !NOT_SOURCE.includes(relative(APP, path)) });
  symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await runExpo(workspace, ['prebuild', '--no-install']);

  linkedModules('apple');
  const onAndroid = linkedModules('android');
  assert(includes(onAndroid, '@expo/dom-webview'), 'Android has no WebView for the editor and PDFs');
  const manifests = await androidManifests(join(copy, 'android/app'), onAndroid);
  checkWidgets(copy, manifests);
  checkHealthPolicy(manifests);
  assert(readPlist(copy, 'ios/Morrowleaf/Info.plist').UIApplicationSceneManifest, 'Xcode 27 needs the app in a scene');
  checkPermissions([...iosPermissions(join(copy, 'ios/Morrowleaf')), ...androidPermissions(manifests)]);
  console.log('Both projects link our modules, hold both widgets, and ask only for what docs/phones.md lists.');
}

function autolinking(command, platform) {
  const parameters = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, parameters, { cwd: APP }));
}

/** The Expo modules that a platform links, which must include each of ours that is meant for it. */
function linkedModules(platform) {
  const { modules } = autolinking('resolve', platform);
  for (const name of readdirSync(join(APP, 'modules'))) {
    const { platforms } = JSON.parse(readText(APP, 'modules', name, 'expo-module.config.json'));
    const isLinked = includes(modules, name);
    assert.equal(isLinked, platforms.includes(platform), `modules/${name} is wrongly linked on ${platform}`);
  }
  return modules;
}

/** Those that Gradle merges, apart from the ones that it would download. */
async function androidManifests(appFolder, expoModules) {
  const { dependencies } = autolinking('react-native-config', 'android');
  const libraries = [
    ...expoModules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const files = [appFolder, ...libraries.map(({ sourceDir }) => sourceDir)]
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file) && /<(uses-permission|receiver|activity)/.test(readText(file)));
  return (await Promise.all(files.map((file) => readAndroidManifestAsync(file)))).map(({ manifest }) => manifest);
}

const componentsIn = (manifests, tag) => manifests.flatMap(({ application }) => application?.[0][tag] ?? []);

function checkWidgets(copy, manifests) {
  const receivers = componentsIn(manifests, 'receiver').map(nameOf);
  for (const widget of ['TodayWidget', 'NextEventWidget']) {
    assert(receivers.includes(`app.morrowleaf.widgets.${widget}`), `Android lacks ${widget}`);
    assert(readText(copy, 'targets/widgets/MorrowleafWidgets.swift').includes(`${widget}()`), `iOS lacks ${widget}`);
  }

  const project = readText(copy, 'ios/Morrowleaf.xcodeproj/project.pbxproj');
  assert(project.includes('MorrowleafWidgets.appex in Embed'), 'The iOS app does not embed its widgets');
  const files = new Set([...project.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(([, file]) => file));
  const groups = [...files].map((file) => readPlist(copy, 'ios', file)[APP_GROUPS]);
  assert.deepEqual(groups, [['group.app.morrowleaf'], ['group.app.morrowleaf']]);
}

/** Health Connect grants nothing to an app that does not answer its link to a privacy policy. */
function checkHealthPolicy(manifests) {
  const answering = (tag, link) =>
    componentsIn(manifests, tag).filter((component) =>
      component['intent-filter']?.some(({ action }) => action.map(nameOf).includes(link)),
    );
  const activities = answering('activity', 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
  const aliases = answering('activity-alias', 'android.intent.action.VIEW_PERMISSION_USAGE');
  const opened = [...activities.map(nameOf), ...aliases.map(({ $ }) => $['android:targetActivity'])];
  assert.deepEqual(opened, [HEALTH_POLICY, HEALTH_POLICY]);
}

function iosPermissions(folder) {
  const info = readPlist(folder, 'Info.plist');
  const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  for (const key of purposes) assert.match(info[key], /^Morrowleaf .+\.$/, `${key} is not in our own words`);
  const entitlements = readPlist(folder, 'Morrowleaf.entitlements');
  return [...purposes, ...(info.UIBackgroundModes ?? []), ...Object.keys(entitlements)];
}

function androidPermissions(manifests) {
  const all = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blocked = all.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  return all.map(nameOf).filter((name) => !blocked.includes(name));
}

/** The page's table gives each permission its reason, under the last part of its name. */
function checkPermissions(asked) {
  const [, table] = /## Permissions\n[^|]*((?:\|.*\n)+)/.exec(readText(projectPath('docs/phones.md')));
  const listed = [...table.matchAll(/`(.+?)`/g)].map(([, name]) => name);
  const shortNames = asked.map((name) => name.replace(/^.*\.|^NS|UsageDescription$/g, ''));
  assert.deepEqual([...new Set(shortNames)].sort(), listed.sort());
}
