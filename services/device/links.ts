import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export interface LinkAdapter {
  /** Hands `url` to another app. It rejects when no app handles it. */
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
  /** Opens a sign-in page. It resolves with the link that ended it, or null when the user closed it. */
  openAuthSession: (url: string, returnUrl: string) => Promise<string | null>;
}

export const links: LinkAdapter = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async openAuthSession(url, returnUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
