import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { persistedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listDocumentTypes } from '../api/catalogApi';

export function useDocumentTypes(queryOptions) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: queryKeys.documentTypes,
    queryFn: () => listDocumentTypes(api),
    ...queryOptions,
  });
}
