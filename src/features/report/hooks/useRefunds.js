import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { pagedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listRefunds, markRefunded } from '../api/reportApi';
import { reportKeys } from '../api/reportKeys';

/** @param {'due' | 'refunded'} status */
export function useRefunds(status) {
  const api = useApi();
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: [...reportKeys.refunds, status],
    queryFn: ({ pageParam }) =>
      listRefunds(api, { refunded: status === 'refunded', cursor: pageParam }),
  });
}

/** A mutation that takes a RefundInput. */
export function useMarkRefunded(paymentId, { onSuccess }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => markRefunded(api, paymentId, input),
    onSuccess,
    // A refusal also refetches, because another administrator may have recorded the refund.
    onSettled: () => {
      for (const queryKey of Object.values(reportKeys))
        queryClient.invalidateQueries({ queryKey });
    },
  });
}
