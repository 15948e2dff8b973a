export const APP_NAME = "Rondara";
export const APP_SCHEME = "rondara";
// The iOS bundle identifier and the Android package name.
export const APP_ID = "app.rondara.mobile";
