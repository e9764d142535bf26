import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

import type { ViewHandle } from './Touch';

export type Sight = {
  /** Called whenever the column scrolls or changes its length. */
  watchers: Set<() => void>;
  /** How far a view's top is below the top of what the column shows. */
  measure: (view: ViewHandle, answer: (below: number) => void) => void;
};

export const SightContext = createContext<Sight>({
  watchers: new Set(),
  measure: (_view, answer) => answer(0),
});

/** In screens, so that a flick finds it ready. */
const AHEAD = 0.5;

/** Whether the view that is given `place` has been scrolled to, or nearly, so that costly figures can wait until then. */
export function useNearSight() {
  const { watchers, measure } = use(SightContext);
  const ref = useRef<ViewHandle>(null);
  const [isNear, setNear] = useState(false);
  const look = useCallback(() => {
    const screen = Dimensions.get('window').height;
    if (ref.current) measure(ref.current, (below) => setNear(below < (1 + AHEAD) * screen));
  }, [measure]);
  useEffect(() => {
    watchers.add(look);
    return () => void watchers.delete(look);
  }, [look, watchers]);
  return { isNear, place: { ref, onLayout: look, collapsable: false } };
}
