import * as Linking from "expo-linking";

export const links = {
  /** `onUrl` receives the link that started the app, then each link opened while it runs. */
  subscribe(onUrl) {
    Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener("url", ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
