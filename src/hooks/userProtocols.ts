import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { deleteUserProtocol, readUserProtocols, upsertUserProtocol } from '@/src/db/userProtocols';
import { type Protocol, protocolSchema } from '@/src/domain/protocol';

import { useDatabases } from './databases';

const USER_PROTOCOLS_KEY = ['userProtocols'];

export function useUserProtocols(): UseQueryResult<Protocol[]> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: USER_PROTOCOLS_KEY, queryFn: () => readUserProtocols(userDatabase) });
}

export function useSaveUserProtocol(): UseMutationResult<void, Error, Protocol> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (protocol) =>
      userDatabase.runTransaction((transaction) =>
        upsertUserProtocol(transaction, protocolSchema.parse(protocol)),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: USER_PROTOCOLS_KEY }),
  });
}

export function useDeleteUserProtocol(): UseMutationResult<void, Error, string> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (protocolId) =>
      userDatabase.runTransaction((transaction) => deleteUserProtocol(transaction, protocolId)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: USER_PROTOCOLS_KEY }),
  });
}
