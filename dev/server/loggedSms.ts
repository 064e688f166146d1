import type { SmsSender } from '../../apps/server/src/auth/smsSender';

/** Sends nothing: keeps each number's latest code and all other texts, and hands each to `print`. */
export class LoggedSms implements SmsSender {
  readonly codes = new Map<string, string>();
  readonly texts: { phone: string; text: string }[] = [];

  constructor(private readonly print?: (line: string) => void) {}

  sendCode(phone: string, code: string): Promise<void> {
    this.codes.set(phone, code);
    this.print?.(`Code for ${phone}: ${code}`);
    return Promise.resolve();
  }

  sendText(phone: string, text: string): Promise<void> {
    this.texts.push({ phone, text });
    this.print?.(`Text for ${phone}: ${text}`);
    return Promise.resolve();
  }
}
