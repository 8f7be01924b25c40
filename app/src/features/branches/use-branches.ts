import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from '../../api/account-context';
import type { Branch } from '../../api/contract';
import { rpc } from '../../api/rpc';

function useBranchesKey(): string[] {
  return ['branches', useAccount().id];
}

export function useBranches(): UseQueryResult<Branch[]> {
  const query = useQuery({
    queryKey: useBranchesKey(),
    queryFn: () => rpc('list_branches', {}),
    refetchInterval: 30_000,
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** Puts a branch that was just made or changed into the list. */
export function useKeepBranch(): (branch: Branch) => void {
  const queries = useQueryClient();
  const queryKey = useBranchesKey();

  return (branch) => {
    // A read that began before the change would undo it.
    void queries.cancelQueries({ queryKey });
    queries.setQueryData<Branch[]>(queryKey, (branches = []) =>
      branches.some(({ id }) => id === branch.id)
        ? branches.map((each) => (each.id === branch.id ? branch : each))
        : [...branches, branch],
    );
  };
}
