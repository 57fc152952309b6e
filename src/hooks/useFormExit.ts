import { useNavigation } from '@react-navigation/native';

import { useToast } from './useToast';

/** Returns a function that confirms a saved form and closes its screen. */
export function useFormExit(): (successMessage: string) => void {
  const navigation = useNavigation();
  const toast = useToast();
  return (successMessage) => {
    toast.showSuccess(successMessage);
    // If the user left during a slow request, `goBack` would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
