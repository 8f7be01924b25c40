import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Config, loadConfig } from './config';

export function useConfig(): UseQueryResult<Config> {
  return useQuery({ queryKey: ['config'], queryFn: loadConfig, staleTime: Infinity });
}
