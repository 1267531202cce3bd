import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent } from '@testing-library/react-native';
import type { ComponentType, FunctionComponent } from 'react';

import { AppProviders } from '../src/AppProviders';
import { ToastHost } from '../src/components/ToastHost';
import { createEnvironment, flushPromises, type EnvironmentOptions } from './environment';
import { WhenUserLoaded } from './WhenUserLoaded';

const Stack = createNativeStackNavigator();

/** Renders one screen as the route `Subject`, above a blank route named `Previous`. */
export async function renderScreen<Props>(
  Screen: FunctionComponent<Props>,
  { params, ...options }: EnvironmentOptions & { params?: object } = {},
) {
  const environment = await createEnvironment(options);
  const navigation = createNavigationContainerRef<ParamListBase>();
  let destination: { name?: string; params?: object } | undefined;

  render(
    <AppProviders services={environment.services}>
      <WhenUserLoaded>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
          onUnhandledAction={action => (destination = action.payload)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={BlankScreen} />
            <Stack.Screen name="Subject" component={Screen as ComponentType} />
          </Stack.Navigator>
        </NavigationContainer>
      </WhenUserLoaded>
      <ToastHost />
    </AppProviders>,
  );
  await flushPromises();

  /** Returns the route that the screen navigated to, although the navigator does not have it. */
  function getCurrentRoute() {
    const route = destination ?? navigation.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }

  return { ...environment, user: userEvent.setup(), navigation, getCurrentRoute };
}

function BlankScreen() {
  return null;
}
