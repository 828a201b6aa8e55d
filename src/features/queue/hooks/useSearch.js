import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryKeys } from '../../../api/queryKeys';
import { pagedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { searchApplications } from '../api/queueApi';

const MIN_TERM_LENGTH = 3;
const DEBOUNCE_DELAY_MS = 300;

/** Searches for `text` once typing pauses. `hasTerm` is false while it is too short. */
export function useSearch(text) {
  const api = useApi();
  const isFocused = useIsFocused();
  const [term, setTerm] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const hasTerm = term.length >= MIN_TERM_LENGTH;
  const query = useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: [...queryKeys.queue, 'search', term],
    queryFn: ({ pageParam }) =>
      searchApplications(api, { term, cursor: pageParam ?? undefined }),
    enabled: hasTerm && isFocused,
    gcTime: 0,
  });
  return { query, hasTerm };
}
