import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { ticketPath } from '../api/links';
import { serverOrigin } from '../platform/server-origin';

export type Routes = {
  Home: undefined;
  Join: { joinCode: string };
  Ticket: { secret: string };
  Branches: undefined;
  Console: { branchId: string };
  BranchSettings: { branchId: string };
};

/** The navigator has no notion of a `#`, so a ticket's secret is moved in and out of the path. */
export function linking(): LinkingOptions<Routes> {
  return {
    prefixes: ['virtualqueue://', serverOrigin()],
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: '',
        Join: 'j/:joinCode',
        Ticket: 't/:secret',
        Branches: 'business',
        Console: 'business/:branchId',
        BranchSettings: 'business/:branchId/settings',
      },
    },
    getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/?t\/?#/, '/t/'), config),
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/t\/(.*)/, (_, secret: string) => ticketPath(secret)),
  };
}
