import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

import type { ViewHandle } from './Touch';

/** Called whenever the column scrolls or changes its length. */
export const ScrollWatchers = createContext(new Set<() => void>());

/** In screens, so that a flick finds it ready. */
const AHEAD = 0.5;

/** Whether the view that is given `place` has been scrolled to, or nearly, so that costly figures can wait until then. */
export function useNearSight() {
  const watchers = use(ScrollWatchers);
  const ref = useRef<ViewHandle>(null);
  const [isNear, setNear] = useState(false);
  const look = useCallback(() => {
    const screen = Dimensions.get('window').height;
    ref.current?.measureInWindow((_x, top) => setNear(top < (1 + AHEAD) * screen));
  }, []);
  useEffect(() => {
    watchers.add(look);
    return () => void watchers.delete(look);
  }, [look, watchers]);
  return { isNear, place: { ref, onLayout: look, collapsable: false } };
}
