import { StackActions, useNavigation } from '@react-navigation/native';

import { ASSET_REQUEST_TYPES } from '../../constants/assetRequests';
import type { RequestReference } from '../../hooks/queries/assetRequests';
import { useToast } from '../../hooks/useToast';

/** Returns a function that confirms a new request and replaces its form with its detail screen. */
export function useShowSentRequest(): (request: RequestReference) => void {
  const navigation = useNavigation();
  const toast = useToast();
  return ({ type, id }) => {
    const { title, detailRoute } = ASSET_REQUEST_TYPES[type];
    toast.showSuccess(`${title} sent`);
    // The user may have left the form while the request was in flight.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace(detailRoute, { requestId: id }));
    }
  };
}
