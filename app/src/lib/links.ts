import * as Linking from 'expo-linking';

let handled: string | null = null;

export const linkPrefixes = (): string[] => [Linking.createURL('/'), 'vlm://'];

/** The link that opened the app, which is followed again after a sign-in. */
export function currentLink(): string | null {
  const link = Linking.getLinkingURL();
  return link === handled ? null : link;
}

/** Makes the next sign-in or sign-out start from the first screen. */
export function forgetLink(): void {
  handled = Linking.getLinkingURL();
}
