import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { ticketPath } from '../api/links';
import { serverOrigin } from '../platform/server-origin';

export type Routes = {
  Home: undefined;
  Scanner: undefined;
  Join: { join_code: string };
  Venue: { branch_id: string };
  RemoteJoin: { branch_id: string };
  Ticket: { secret: string };
  History: undefined;
  Settings: undefined;
  SignIn: undefined;
  Branches: undefined;
  Console: { branchId: string };
  BranchSettings: { branchId: string };
  Staff: { branchId: string };
  Reports: { branchId: string };
  NewBusiness: undefined;
  NewBranch: { branchId: string };
};

export const businessRoutes: string[] = [
  'Branches',
  'Console',
  'BranchSettings',
  'Staff',
  'Reports',
  'NewBusiness',
  'NewBranch',
] satisfies (keyof Routes)[];

/** Messaging apps add a query to a link, and QR generators may write it in capitals. */
function plainPath(path: string): string {
  return path.replace(/\?[^#]*/, '').replace(/^\/?\w+/, (page) => page.toLowerCase());
}

/** The navigator has no notion of a `#`, so a ticket's secret is moved in and out of the path. */
export function linking(): LinkingOptions<Routes> {
  return {
    prefixes: ['virtualqueue://', serverOrigin()],
    // The navigator's own gives up after 150 ms, and a slow launch would lose the link.
    getInitialURL: () =>
      Promise.race([Linking.getInitialURL(), new Promise<null>((resolve) => setTimeout(resolve, 3000, null))]),
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: '',
        Scanner: 'scan',
        Join: 'j/:join_code',
        Venue: 'v/:branch_id',
        RemoteJoin: 'v/:branch_id/join',
        Ticket: 't/:secret',
        History: 'history',
        Settings: 'settings',
        SignIn: 'sign-in',
        Branches: 'business',
        NewBusiness: 'business/new',
        Console: 'business/:branchId',
        BranchSettings: 'business/:branchId/settings',
        Staff: 'business/:branchId/staff',
        Reports: 'business/:branchId/reports',
        NewBranch: 'business/:branchId/add-branch',
      },
    },
    getStateFromPath: (path, config) => getStateFromPath(plainPath(path).replace(/^\/?t\/?#/, '/t/'), config),
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/t\/(.*)/, (_, secret: string) => ticketPath(secret)),
  };
}
