import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Fabric, View } from './fabric';

const PATIENCE_MS = 20_000;
const LOOK_EVERY_MS = 50;

/** Reads and works the screen as someone with a screen reader does. Each step waits for its view. */
export class Screen {
  private edits = 0;

  constructor(
    private readonly fabric: Fabric,
    private readonly throwIfBroken: () => void
  ) {}

  text(within?: View): string {
    const texts = this.fabric.viewsIn(within).filter(({ name }) => name === 'RCTRawText');
    return texts.map(({ props }) => props.text).join(' ');
  }

  async see(words: string): Promise<void> {
    await this.find(words, ({ name }) => name === 'RCTText');
  }

  async press(label: string): Promise<void> {
    const isEnabled = ({ props }: View): boolean =>
      !(props.accessibilityState as { disabled?: boolean } | undefined)?.disabled;
    const view = await this.find(label, view => !!view.props.accessibilityState && isEnabled(view));
    this.fabric.send(view, 'topClick');
  }

  async type(label: string, text: string): Promise<void> {
    const field = await this.find(label, ({ name }) => name.includes('TextInput'));
    this.fabric.send(field, 'topChange', { text, eventCount: ++this.edits });
    await nextTurn();
  }

  /** The last, since later screens and sheets lie over earlier ones. */
  private async find(label: string, isWanted: (view: View) => boolean): Promise<View> {
    const nameOf = (view: View): string => String(view.props.accessibilityLabel ?? this.text(view));
    for (
      const giveUpAt = Date.now() + PATIENCE_MS;
      Date.now() < giveUpAt;
      await sleep(LOOK_EVERY_MS)
    ) {
      this.throwIfBroken();
      const found = this.fabric
        .viewsIn()
        .findLast(view => isWanted(view) && nameOf(view).includes(label));
      if (found) return found;
    }
    throw new Error(`"${label}" is not on the screen, which says: ${this.text()}`);
  }
}
