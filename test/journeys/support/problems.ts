import type { Page } from '@playwright/test';

const NOT_OURS = [
  // The browser's own reports of refusals and of being offline.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // A frame was sent between the server's goodbye and the `close` event.
  /^WebSocket is already in CLOSING or CLOSED state/,
  // react-native-web, about props that the navigator passes.
  /^props\.pointerEvents is deprecated/,
];

/** Errors and warnings from the phones and the server. Any that was not allowed fails the journey. */
export class Problems {
  private readonly seen: string[] = [];
  private readonly allowed = [...NOT_OURS];

  watch(page: Page) {
    page.on('pageerror', error => this.add(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' || message.type() === 'warning') this.add(message.text());
    });
  }

  add(...problems: string[]) {
    this.seen.push(...problems);
  }

  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  get unexpected() {
    return [...new Set(this.seen)].filter(text => !this.allowed.some(known => known.test(text)));
  }
}
