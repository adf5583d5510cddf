import * as Linking from 'expo-linking';

export interface LinkAdapter {
  /** Hands `url` to another app. It rejects when no app handles it. */
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
}

export const links: LinkAdapter = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
