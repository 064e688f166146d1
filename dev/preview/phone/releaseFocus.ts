/**
 * react-native-web lets presses through a modal that is fading out, but goes on pulling the focus
 * back into it, which cancels the press or drops what is typed. Phones have no such trap.
 */
export function releaseFocusFromClosingModals(): void {
  window.addEventListener(
    'focus',
    event => {
      const modal = document.querySelector('[aria-modal]');
      if (modal && getComputedStyle(modal).pointerEvents === 'none') event.stopPropagation();
    },
    { capture: true }
  );
}
