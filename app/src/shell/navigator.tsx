import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { CallWatch } from '../features/ticket/call-watch';
import { useFormat } from '../i18n/use-format';
import { GoBackContext } from '../ui/top-bar';
import { businessScreens } from './business-screens';
import { guestScreens } from './guest-screens';
import { businessRoutes, linking, type Routes } from './routes';
import { Stack } from './stack';

export function Navigator(): ReactElement {
  const [links] = useState(linking);
  const [isReady, setReady] = useState(false);
  const navigator = useNavigationContainerRef<Routes>();

  /** Someone at work on a console is alerted, and left where they are. */
  function showCall(secret: string): void {
    if (!businessRoutes.includes(navigator.getCurrentRoute()?.name ?? ''))
      navigator.navigate('Ticket', { secret }, { pop: true });
  }

  return (
    <NavigationContainer
      ref={navigator}
      linking={links}
      direction={useFormat().direction}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route, navigation }) => (
          <GoBackContext.Provider value={route.name === 'Home' ? undefined : () => navigation.goBack()}>
            {children}
          </GoBackContext.Provider>
        )}
      >
        {guestScreens}
        {businessScreens}
      </Stack.Navigator>
      {isReady && <CallWatch onCalled={showCall} />}
    </NavigationContainer>
  );
}
