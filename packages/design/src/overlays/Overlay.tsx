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
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import { createStage } from './stage';
import { TapGuard } from './TapGuard';

/** Several times what a dismissal takes. */
const DISMISSAL_TIMEOUT_MS = 1500;

const rootStage = createStage();

/** The stage that overlays at this depth share, and whether the overlay around them is showing. */
const LayerContext = createContext({ stage: rootStage, showing: true });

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
}: OverlayProps): ReactElement | null {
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
  const [modalKey, setModalKey] = useState(0);
  const askToClose = useEffectEvent(onClose);

  function finishLeaving(): void {
    awaitsDismissal.current = false;
    stage.vacate(id);
    if (!visible) onClosed?.();
  }
  const finishLeavingNow = useEffectEvent(finishLeaving);

  useEffect(() => {
    if (!visible || !parentShowing) return undefined;
    stage.request(id, () => askToClose());
    return () => stage.withdraw(id);
  }, [stage, id, visible, parentShowing]);

  useEffect(() => () => stage.vacate(id), [stage, id]);

  useEffect(() => {
    // Android never calls `onDismiss`.
    if (presented) awaitsDismissal.current = Platform.OS !== 'android';
    else if (turn === 'leaving' && !awaitsDismissal.current) finishLeavingNow();
  }, [presented, turn]);

  // iOS reports no dismissal of a modal that it never presented, as on a covered screen. Waiting
  // for one would hold up every later overlay, an incoming call included.
  useEffect(() => {
    if (presented || turn !== 'leaving') return undefined;
    const timer = setTimeout(() => {
      setModalKey(key => key + 1);
      finishLeavingNow();
    }, DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [presented, turn]);

  if (!presented && turn === 'waiting') return null;
  return (
    <Modal
      key={modalKey}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      visible={presented}
      onRequestClose={() => onClose()}
      onDismiss={finishLeaving}
    >
      {/* A modal covers the whole window, whatever room the screen beneath it has been left. */}
      <SafeAreaProvider>
        <View
          aria-hidden={!showing}
          onAccessibilityEscape={onClose}
          style={[styles.layer, !showing && styles.inert]}
        >
          <Pressable
            {...labelledAs('button', scrimLabel)}
            tabIndex={scrimLabel ? 0 : -1}
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          {/* Or a double tap would open the overlay and close it again. */}
          <TapGuard />
          <LayerContext value={{ stage: innerStage, showing }}>
            <LastContent frozen={!visible}>{children}</LastContent>
          </LayerContext>
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Asks each open overlay to close, as the back button would, before something opens beneath it. */
export function closeOverlays(): void {
  rootStage.askAllToClose();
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
