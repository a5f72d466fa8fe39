import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteUserProtocol, readUserProtocols, upsertUserProtocol } from '@/src/db/userProtocols';
import { type Protocol, protocolSchema } from '@/src/domain/protocol';

import { useDatabases } from './databases';
import { useUserDataMutation } from './userDataMutation';

const USER_PROTOCOLS_KEY = ['userProtocols'];

export function useUserProtocols(): UseQueryResult<Protocol[]> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: USER_PROTOCOLS_KEY, queryFn: () => readUserProtocols(userDatabase) });
}

export function useSaveUserProtocol(): UseMutationResult<void, Error, Protocol> {
  return useUserDataMutation(USER_PROTOCOLS_KEY, (transaction, protocol) =>
    upsertUserProtocol(transaction, protocolSchema.parse(protocol)),
  );
}

export function useDeleteUserProtocol(): UseMutationResult<void, Error, string> {
  return useUserDataMutation(USER_PROTOCOLS_KEY, deleteUserProtocol);
}
