import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { BranchSettingsScreen } from '../features/branches/branch-settings-screen';
import { BranchesScreen } from '../features/branches/branches-screen';
import { ConsoleScreen } from '../features/console/console-screen';
import { HomeScreen } from '../features/home/home-screen';
import * as joinApi from '../features/join/join-api';
import { JoinScreen } from '../features/join/join-screen';
import { RequireAccount } from '../features/sign-in/require-account';
import { TicketScreen } from '../features/ticket/ticket-screen';
import { useFormat } from '../i18n/use-format';
import { GoBackContext } from '../ui/top-bar';
import { linking, type Routes } from './routes';

type At<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

const Stack = createNativeStackNavigator<Routes>();
const loadJoinApi = (): Promise<typeof joinApi> => Promise.resolve(joinApi);

/** Screens are told where to go by props, so that the guest pages can use them with no navigator. */
export function Navigator(): ReactElement {
  const [links] = useState(linking);

  return (
    <NavigationContainer linking={links} direction={useFormat().direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route, navigation }) => (
          <GoBackContext.Provider value={route.name === 'Home' ? undefined : () => navigation.goBack()}>
            {['Branches', 'Console', 'BranchSettings'].includes(route.name) ? (
              <RequireAccount>{children}</RequireAccount>
            ) : (
              children
            )}
          </GoBackContext.Provider>
        )}
      >
        <Stack.Screen name="Home">
          {({ navigation }: At<'Home'>) => (
            <HomeScreen
              onTicket={(secret) => navigation.navigate('Ticket', { secret })}
              onBusinessMode={() => navigation.navigate('Branches')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Join">
          {({ navigation, route: { params } }: At<'Join'>) => (
            <JoinScreen
              key={params.joinCode}
              joinCode={params.joinCode}
              loadApi={loadJoinApi}
              onTicket={(secret) => navigation.replace('Ticket', { secret })}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Ticket">
          {({ route: { params } }: At<'Ticket'>) => <TicketScreen key={params.secret} secret={params.secret} />}
        </Stack.Screen>
        <Stack.Screen name="Branches">
          {({ navigation }: At<'Branches'>) => (
            <BranchesScreen
              onBranch={(branchId) => navigation.navigate('Console', { branchId })}
              onCreated={(branchId) => navigation.navigate('BranchSettings', { branchId })}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Console">
          {({ navigation, route: { params } }: At<'Console'>) => (
            <ConsoleScreen
              key={params.branchId}
              branchId={params.branchId}
              onSettings={() => navigation.navigate('BranchSettings', params)}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="BranchSettings">
          {({ navigation, route: { params } }: At<'BranchSettings'>) => (
            <BranchSettingsScreen branchId={params.branchId} onConsole={() => navigation.popTo('Console', params)} />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
