import { limits, MINUTE_MS } from '@hereabouts/contracts';
import type { Logger } from '../platform/log';
import type { SmsSender } from './smsSender';

/** How Kannel's answer begins when it keeps a text for later. Its status is 202 all the same. */
const QUEUED = '3:';

interface KannelSettings {
  /** The gateway's `/cgi-bin/sendsms` address. */
  url: string;
  username: string;
  password: string;
  from: string;
  timeoutMs: number;
}

export function kannelSender(
  { url, timeoutMs, ...account }: KannelSettings,
  log: Logger
): SmsSender {
  async function send(message: { to: string; text: string; validity?: string }): Promise<void> {
    const request = new URL(url);
    for (const [name, value] of Object.entries({ ...account, ...message })) {
      request.searchParams.set(name, value);
    }
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(request, { signal, redirect: 'error' });
    // The body may quote the number, so it stays out of the error and the log.
    const answer = await response.text();
    if (response.status !== 202) throw new Error(`Kannel answered ${response.status}`);
    if (answer.startsWith(QUEUED)) log.warn('Kannel queued a text: no carrier is connected');
  }

  return {
    sendText: (to, text) => send({ to, text }),
    sendCode(to, code) {
      const minutes = limits.code.validMs / MINUTE_MS;
      const text = `${code} is your Hereabouts code. It works for ${minutes} minutes. Don't share it.`;
      // With a validity, Kannel and the carrier drop a text whose code has run out.
      return send({ to, text, validity: String(minutes) });
    },
  };
}
