import {
  createContext,
  memo,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import { createStage } from './stage';

/** The stage that overlays at this depth share, and whether the overlay around them is showing. */
const LayerContext = createContext({ stage: createStage(), showing: true });

interface OverlayProps {
  visible: boolean;
  label: string;
  /** Makes the scrim a button for screen readers, where the content has no way out of its own. */
  scrimLabel?: string;
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

/** The modal and the scrim beneath every sheet and dialog. */
export function Overlay({
  visible,
  label,
  scrimLabel,
  onClose,
  onClosed,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const id = useId();
  const { stage, showing: parentShowing } = useContext(LayerContext);
  const [innerStage] = useState(createStage);
  const turn = useSyncExternalStore(stage.subscribe, () => stage.turnOf(id));
  const covered = useSyncExternalStore(innerStage.subscribe, innerStage.isOccupied);
  const showing = turn === 'showing';
  // iOS strands a modal that is dismissed together with the one on top of it.
  const presented = showing || covered;
  const awaitsDismissal = useRef(false);

  function finishLeaving(): void {
    awaitsDismissal.current = false;
    stage.vacate(id);
    if (!visible) onClosed?.();
  }
  const finishLeavingNow = useEffectEvent(finishLeaving);

  useEffect(() => {
    if (!visible || !parentShowing) return undefined;
    stage.request(id);
    return () => stage.withdraw(id);
  }, [stage, id, visible, parentShowing]);

  useEffect(() => () => stage.vacate(id), [stage, id]);

  useEffect(() => {
    // Android never calls `onDismiss`.
    if (presented) awaitsDismissal.current = Platform.OS !== 'android';
    else if (turn === 'leaving' && !awaitsDismissal.current) finishLeavingNow();
  }, [presented, turn]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      visible={presented}
      onRequestClose={() => onClose()}
      onDismiss={finishLeaving}
    >
      <View onAccessibilityEscape={onClose} style={[styles.layer, !showing && styles.inert]}>
        <Pressable
          {...labelledAs('button', scrimLabel)}
          tabIndex={scrimLabel ? 0 : -1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <LayerContext value={{ stage: innerStage, showing }}>
          <LastContent frozen={!visible}>{children}</LastContent>
        </LayerContext>
      </View>
    </Modal>
  );
}

/** False from the moment the overlay around the caller begins to leave. */
export function useOverlayShowing(): boolean {
  return useContext(LayerContext).showing;
}

/** Keeps what was last shown, so that an overlay doesn't go blank on its way out. */
const LastContent = memo(
  function LastContent({ children }: { frozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.frozen
);

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
