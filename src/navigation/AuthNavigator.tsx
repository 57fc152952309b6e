import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { NavigationRoot } from './NavigationRoot';
import type { AuthRoutes } from './routes';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { type SignInAccessory, SignInScreen } from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator({
  signInAccessory,
}: {
  signInAccessory?: SignInAccessory;
}): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn">
          {(props) => <SignInScreen {...props} Accessory={signInAccessory} />}
        </Stack.Screen>
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
