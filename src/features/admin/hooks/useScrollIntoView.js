import { useContext, useEffect, useRef } from 'react';
import { ScrollToViewContext } from '../../../components/screen/Screen';

/** Returns the ref of a view that the enclosing Screen scrolls to whenever `trigger` takes a new truthy value. */
export function useScrollIntoView(trigger) {
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useEffect(() => {
    if (trigger) scrollToView(viewRef.current);
  }, [trigger, scrollToView]);
  return viewRef;
}
