import type { EventLoop } from './event-loop';

type Props = Record<string, unknown>;
export type View = { tag: number; name: string; props: Props; fiber: unknown; children: View[] };

/** Nothing is laid out: every view is told that it fills the screen, but for the rows of a long list. */
export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ROW_HEIGHT = 120;

export function within(view: View, found: View[] = []): View[] {
  found.push(view);
  for (const child of view.children) within(child, found);
  return found;
}

/** The last such view that is on show, which is on the screen in front. */
export function lastShown(view: View, wanted: (view: View) => unknown): View | undefined {
  if (view.props.display === 'none' || view.props.activityState === 0) return undefined;
  for (let at = view.children.length - 1; at >= 0; at--) {
    const found = lastShown(view.children[at] as View, wanted);
    if (found) return found;
  }
  return wanted(view) ? view : undefined;
}

export const textOf = (view: View): string =>
  view.name === 'RCTRawText' ? String(view.props.text) : view.children.map(textOf).join('');

/** The place of each list's column and rows, by tag. A list asks, and draws only the rows near the screen. */
function placesInLists(root: View): Map<number, { view: View; layout: typeof SCREEN }> {
  const places = new Map();
  for (const list of within(root).filter(({ name }) => name === 'RCTScrollView')) {
    const [column] = list.children;
    if (!column?.children.some(({ props }) => props.onLayout)) continue;
    let y = 0;
    for (const view of column.children) {
      const height = Number(view.props.height ?? ROW_HEIGHT);
      if (view.props.onLayout) places.set(view.tag, { view, layout: { ...SCREEN, y, height } });
      y += height;
    }
    places.set(column.tag, { view: column, layout: { ...SCREEN, height: y } });
  }
  return places;
}

/** Fabric's side of React: it keeps the tree of views that React commits, and sends them events. */
export function createViews(loop: EventLoop, onCommit: (root: View) => void) {
  const root: View = { tag: 1, name: 'Root', props: {}, fiber: null, children: [] };
  let awaitingLayout: View[] = [];
  let dispatch: (fiber: unknown, type: string, event: object) => void;
  let [priority, created] = [0, 0];
  const parentFibers = new Map<number, unknown>();

  function send({ fiber, tag }: View, type: string, event: object) {
    priority = type === 'topLayout' ? 0 : 1;
    dispatch(fiber, type, { target: tag, ...event });
    priority = 0;
  }

  const clone = (view: View, props: Props, children: View[]) => ({
    ...view,
    props: { ...view.props, ...props },
    children,
  });

  const manager = {
    createNode(tag: number, name: string, _root: number, props: Props | null, fiber: unknown) {
      const view = { tag, name, props: props ?? {}, fiber, children: [] };
      // Runs of text are drawn by the view that holds them.
      if (name !== 'RCTRawText' && name !== 'RCTVirtualText') created++;
      if (props?.onLayout || name === 'RNCSafeAreaProvider') awaitingLayout.push(view);
      return view;
    },
    cloneNodeWithNewProps: (view: View, props: Props) => clone(view, props, view.children),
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, props, []),
    appendChild(parent: View, child: View) {
      parent.children.push(child);
      parentFibers.set(child.tag, parent.fiber);
    },
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, children: View[]) {
      root.children = children;
      onCommit(root);
      const fresh = awaitingLayout;
      awaitingLayout = [];
      if (fresh.length) loop.post(() => layOut(fresh));
    },
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: (tag: number) => within(root).find((view) => view.tag === tag),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => priority,
  };

  function layOut(fresh: View[]) {
    const places = placesInLists(root);
    loop.restartTask();
    for (const view of fresh) {
      if (view.name === 'RNCSafeAreaProvider')
        send(view, 'topInsetsChange', { frame: SCREEN, insets: INSETS });
      else if (!places.has(view.tag)) send(view, 'topLayout', { layout: SCREEN });
    }
    if (fresh.some(({ tag }) => places.has(tag)))
      for (const { view, layout } of places.values()) send(view, 'topLayout', { layout });
  }

  // Events bubble by asking the native side for each view's parent.
  const dom = { getParentNode: ({ tag }: View) => parentFibers.get(tag) };

  return { root, manager, dom, send, created: () => created };
}
