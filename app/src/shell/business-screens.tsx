import type { ReactElement } from 'react';
import { BranchSettingsScreen } from '../features/branches/branch-settings-screen';
import { BranchesScreen } from '../features/branches/branches-screen';
import { ConsoleScreen } from '../features/console/console-screen';
import { RequireAccount } from '../features/sign-in/require-account';
import { type At, Stack } from './stack';

function Branches({ navigation }: At<'Branches'>): ReactElement {
  return (
    <RequireAccount purpose="business">
      <BranchesScreen
        onBranch={(branchId) => navigation.navigate('Console', { branchId })}
        onCreated={(branchId) => navigation.navigate('BranchSettings', { branchId })}
      />
    </RequireAccount>
  );
}

function Console({ navigation, route: { params } }: At<'Console'>): ReactElement {
  return (
    <RequireAccount purpose="business">
      <ConsoleScreen
        key={params.branchId}
        branchId={params.branchId}
        onSettings={() => navigation.navigate('BranchSettings', params)}
      />
    </RequireAccount>
  );
}

function BranchSettings({ navigation, route: { params } }: At<'BranchSettings'>): ReactElement {
  return (
    <RequireAccount purpose="business">
      <BranchSettingsScreen
        branchId={params.branchId}
        onConsole={() => navigation.popTo('Console', params)}
        onDeleted={() => navigation.reset({ routes: [{ name: 'Home' }, { name: 'Settings' }] })}
      />
    </RequireAccount>
  );
}

export const businessScreens = (
  <>
    <Stack.Screen name="Branches" component={Branches} />
    <Stack.Screen name="Console" component={Console} />
    <Stack.Screen name="BranchSettings" component={BranchSettings} />
  </>
);
