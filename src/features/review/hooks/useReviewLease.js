import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useApi } from '../../../runtime/RuntimeContext';
import { createSerialQueue } from '../../../utils/createSerialQueue';
import { useColleagueLease } from '../../queue/hooks/useColleagueLease';
import { acquireLease, releaseLease } from '../api/leaseApi';
import { isInReview } from '../utils/isInReview';

// A lease lasts 10 minutes, so it survives one failed renewal.
const RENEWAL_INTERVAL_MS = 4 * 60_000;

/** Holds the lease while `application` is on screen and in review. Switching to another app keeps it. */
export function useReviewLease(application, { isSkipping }) {
  const api = useApi();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isHeldByColleague = useColleagueLease(application) !== null;
  const needsLease = isInReview(application);
  // A Skip that leaves the application on screen may still have released its lease.
  const shouldRenewLease =
    needsLease && isOnline && isForeground && !isSkipping;
  const applicationId = application.id;

  // The queue stops a release from overtaking its acquisition.
  const [enqueueRequest] = useState(createSerialQueue);
  // A lease only informs colleagues, so a failed request does not interrupt the review.
  const sendRequest = useCallback(
    request =>
      enqueueRequest(() => request(api, applicationId)).catch(() => {}),
    [api, applicationId, enqueueRequest],
  );

  const isFirstRender = useRef(true);
  // isHeldByColleague is a dependency so that the lease is taken as soon as the colleague leaves.
  useEffect(() => {
    // The request that loaded the application also requested its lease.
    const isAlreadyRequested = isFirstRender.current;
    isFirstRender.current = false;
    if (!shouldRenewLease) return undefined;
    if (!isAlreadyRequested) sendRequest(acquireLease);
    const timer = setInterval(
      () => sendRequest(acquireLease),
      RENEWAL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [shouldRenewLease, isHeldByColleague, sendRequest]);

  // The server clears the lease of an application that leaves review or is skipped.
  const releaseHeldLease = useEffectEvent(() => {
    if (needsLease && !isSkipping) sendRequest(releaseLease);
  });
  useEffect(() => () => releaseHeldLease(), []);
}
