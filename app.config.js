const { APP_ID, APP_NAME, APP_SCHEME } = require("@rondara/functions/domain/appIdentity");
const { BRAND_COLORS } = require("@rondara/functions/domain/brand");
const { LANGUAGES } = require("@rondara/functions/domain/constants");
const { withEntitlementsPlist } = require("expo/config-plugins");

const { version } = require("./package.json");
const variableNames = require("./Src/Config/variableNames.json");

const getImagePath = (name) => require.resolve(`./Src/Assets/Images/${name}.png`);
const getFaceIdText = (language) => require(`./Src/Locales/${language}.json`).lock.faceIdUsage;

const inviteOrigin = process.env.INVITE_ORIGIN;
const inviteHosts = inviteOrigin ? [new URL(inviteOrigin).host] : [];

/** expo-notifications adds the remote push entitlement, which local notifications do not need. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = {
  name: APP_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: getImagePath("icon"),
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: { NSFaceIDUsageDescription: getFaceIdText(language) } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: inviteHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy the cached pools and the action queue to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getImagePath("adaptive-icon"),
      backgroundColor: BRAND_COLORS.navy,
    },
    // Without this permission Android may deliver a 09:00 reminder late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    intentFilters: inviteHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/join/" }],
    })),
  },
  plugins: [
    // Listed first because plugins modify native files in reverse order.
    removePushEntitlement,
    // The app sets its own layout direction, which the native setting would reset at each start.
    ["expo-localization", { supportsRTL: false, supportedLocales: LANGUAGES }],
    ["expo-local-authentication", { faceIDPermission: getFaceIdText("en") }],
    ["expo-notifications", { icon: getImagePath("notification-icon"), color: BRAND_COLORS.navy }],
    [
      "expo-splash-screen",
      { image: getImagePath("splash"), imageWidth: 160, backgroundColor: BRAND_COLORS.navy },
    ],
    "expo-background-task",
  ],
  extra: {
    variables: Object.fromEntries(variableNames.map((name) => [name, process.env[name]])),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};
