import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffset } from '../../../store/slices/clockSlice';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the server's time in epoch milliseconds, updated every minute. */
export function useServerTime() {
  const clockOffset = useSelector(selectClockOffset);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(
      () => setDeviceTime(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return deviceTime + clockOffset;
}
