import { doNothing, type StandIns } from './registry';

export const WINDOW = { width: 400, height: 800 };
const INSETS = { top: 24, bottom: 24, left: 0, right: 0 };
const ROW_HEIGHT = 60;

type Props = Record<string, unknown>;
type OnMeasured = (...measures: number[]) => void;

export interface View {
  tag: number;
  name: string;
  props: Props;
  children: View[];
  /** React's own object, to which events are addressed. */
  handle: object;
}

function flatten(views: View[]): View[] {
  return views.flatMap(view => [view, ...flatten(view.children)]);
}

/** Nothing is laid out. These sizes are enough for a list to draw its rows. */
function sizeOf({ props }: View): [width: number, height: number] {
  return [WINDOW.width, props.flex || props.flexGrow ? WINDOW.height : ROW_HEIGHT];
}

/** Stands in for React Native's renderer: it keeps the tree of views, and sends their events. */
export class Fabric {
  private root: View[] = [];
  private dispatch?: (handle: object, type: string, payload: object) => void;
  private readonly parentHandles = new Map<number, object>();
  private readonly mounted = new Set<number>();

  readonly uiManager = {
    createNode: (
      tag: number,
      name: string,
      _root: number,
      props: Props | null,
      handle: object
    ): View => ({
      tag,
      name,
      props: props ?? {},
      children: [],
      handle,
    }),
    cloneNodeWithNewChildren: (view: View): View => ({ ...view, children: [] }),
    cloneNodeWithNewProps: (view: View, props: Props): View => ({
      ...view,
      props: { ...view.props, ...props },
    }),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props): View => ({
      ...view,
      props: { ...view.props, ...props },
      children: [],
    }),
    appendChild: (parent: View, child: View): void => {
      parent.children.push(child);
      this.parentHandles.set(child.tag, parent.handle);
    },
    createChildSet: (): View[] => [],
    appendChildToSet: (set: View[], child: View): void => void set.push(child),
    completeRoot: (_root: number, set: View[]): void => {
      this.root = set;
      setImmediate(() => this.mountNewViews());
    },
    registerEventHandler: (dispatch: Fabric['dispatch']): void => void (this.dispatch = dispatch),
    dispatchCommand: doNothing,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_getCurrentEventPriority: (): number => 0,
  };

  readonly modules: StandIns = {
    NativeDOMCxx: {
      linkRootNode: () => ({}),
      isConnected: () => true,
      getParentNode: ({ tag }: View) => this.parentHandles.get(tag),
      measure: (view: View, answer: OnMeasured) => answer(0, 0, ...sizeOf(view), 0, 0),
      measureInWindow: (view: View, answer: OnMeasured) => answer(0, 0, ...sizeOf(view)),
      measureLayout: (view: View, _within: View, _fail: unknown, answer: OnMeasured) =>
        answer(0, 0, ...sizeOf(view)),
    },
  };

  viewsIn(parent?: View): View[] {
    return flatten(parent?.children ?? this.root);
  }

  send({ handle, tag }: View, type: string, payload: object = {}): void {
    this.dispatch!(handle, type, { ...payload, target: tag });
  }

  private mountNewViews(): void {
    for (const view of this.viewsIn()) {
      if (this.mounted.has(view.tag)) continue;
      this.mounted.add(view.tag);
      const [width, height] = sizeOf(view);
      const frame = { x: 0, y: 0, width, height };
      if (view.props.onLayout) this.send(view, 'topLayout', { layout: frame });
      if (view.name === 'RNCSafeAreaProvider')
        this.send(view, 'topInsetsChange', { frame, insets: INSETS });
    }
  }
}
