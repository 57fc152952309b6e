import { StackActions, type StackActionType, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { setLinkHandler } from '../services/incomingLinks';

const LINK_PATTERN = /^wardfix:\/\/([a-z-]+)(?:\/([\w-]+))?\/?$/;

/** Opens each `wardfix://` link on top of the current screen, so that a form stays as typed. */
export function useIncomingLinks(): void {
  const navigation = useNavigation();
  useEffect(() => {
    setLinkHandler((url) => {
      const action = getLinkAction(url);
      if (action) navigation.dispatch(action);
    });
    return () => setLinkHandler(null);
  }, [navigation]);
}

function getLinkAction(url: string): StackActionType | null {
  const [, collection, id] = LINK_PATTERN.exec(url) ?? [];
  if (!id) return collection === 'maintenance' ? StackActions.push('Maintenance') : null;
  switch (collection) {
    case 'tickets':
      return StackActions.push('TicketDetail', { ticketId: id });
    case 'transfer-requests':
      return StackActions.push('TransferRequestDetail', { requestId: id });
    case 'scrap-requests':
      return StackActions.push('ScrapRequestDetail', { requestId: id });
    default:
      return null;
  }
}
