import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '../screens/SignIn/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/SignIn/SignInEmailScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { screenOptions, Stack } from './stack';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedOutNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions.default}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
