import type { SmsSender } from '../../apps/server/src/auth/smsSender';

/** Sends nothing: keeps each number's latest code, and hands a line about it to `print`. */
export class LoggedSms implements SmsSender {
  readonly codes = new Map<string, string>();

  constructor(private readonly print?: (line: string) => void) {}

  sendCode(phone: string, code: string): Promise<void> {
    this.codes.set(phone, code);
    this.print?.(`Code for ${phone}: ${code}`);
    return Promise.resolve();
  }
}
