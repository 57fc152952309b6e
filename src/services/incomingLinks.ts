// Links from mail and notifications. One that arrives before sign-in waits for its handler.
import { Linking } from 'react-native';

import type { Notifications } from '../types/adapters';

type LinkHandler = (url: string) => void;

let linkHandler: LinkHandler | null = null;
let pendingUrl: string | null = null;

/** Returns a function that stops listening. */
export function startLinkListener(notifications: Notifications): () => void {
  void Linking.getInitialURL().then((url) => url && receiveLink(url));
  const urlSubscription = Linking.addEventListener('url', ({ url }) => receiveLink(url));
  const removeTapListener = notifications.addTapListener(receiveLink);
  return () => {
    urlSubscription.remove();
    removeTapListener();
  };
}

export function setLinkHandler(handler: LinkHandler | null): void {
  linkHandler = handler;
  if (pendingUrl) receiveLink(pendingUrl);
}

function receiveLink(url: string): void {
  pendingUrl = linkHandler ? null : url;
  linkHandler?.(url);
}
