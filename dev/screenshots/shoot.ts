import type { Browser, FrameLocator, Page } from 'playwright';
import sharp from 'sharp';

const SCALE = 1.5;
/** A phone's frame with a margin around it, in CSS pixels. */
const TILE = { width: 432, height: 884 };
/** Long enough for a sheet to slide in and a ring to fill. */
const SETTLE_MS = 900;
const ONLY_THE_PHONE = `
  html, body, #root, .studio { background: none !important; }
  html { color-scheme: normal !important; }
  .phone-frame { box-shadow: none !important; }`;

/** Drives the preview's phone, and lays the pictures taken of it side by side. */
export class Shoot {
  readonly app: FrameLocator;
  private readonly tiles: Buffer[] = [];

  private constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe');
  }

  static async open(browser: Browser, url: string): Promise<Shoot> {
    const page = await browser.newPage({
      viewport: { width: 1100, height: 920 },
      deviceScaleFactor: SCALE,
      colorScheme: 'dark',
      locale: 'en-GB',
    });
    await page.goto(url);
    const shoot = new Shoot(page);
    const location = page.getByRole('radiogroup', { name: 'Location permission' });
    await location.getByRole('radio', { name: 'Allow' }).click({ timeout: 120_000 });
    await page.frames()[1]?.addStyleTag({ content: '.banner { display: none; }' });
    await shoot.press('No thanks');
    return shoot;
  }

  press(
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button'
  ): Promise<void> {
    return this.app.getByRole(role, { name }).first().click();
  }

  async say(text: string): Promise<void> {
    await this.app.getByRole('textbox', { name: 'Message' }).fill(text);
    await this.press(/^Send$/);
  }

  see(text: string | RegExp): Promise<void> {
    return this.app.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async closeSheet(): Promise<void> {
    await this.page.keyboard.press('Escape');
    await this.app.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  /** Takes a picture once `text` is on the screen. */
  async snap(text: string | RegExp): Promise<void> {
    await this.see(text);
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(SETTLE_MS);
    const box = await this.page.locator('.phone-frame').boundingBox();
    if (!box) throw new Error('The phone is not on the page.');
    const x = box.x - (TILE.width - box.width) / 2;
    const y = box.y - (TILE.height - box.height) / 2;
    const clip = { x, y, ...TILE };
    this.tiles.push(
      await this.page.screenshot({ clip, omitBackground: true, style: ONLY_THE_PHONE })
    );
  }

  /** Writes the pictures taken since the last save. */
  async save(path: string): Promise<void> {
    const width = TILE.width * SCALE;
    const row = this.tiles
      .splice(0)
      .map((input, index) => ({ input, left: index * width, top: 0 }));
    const size = { width: width * row.length, height: TILE.height * SCALE };
    await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
      .composite(row)
      .webp({ quality: 80, smartSubsample: true })
      .toFile(path);
  }
}
