import { limits, MINUTE_MS } from '@hereabouts/contracts';
import type { SmsSender } from './smsSender';

interface KannelSettings {
  /** The gateway's `/cgi-bin/sendsms` address. */
  url: string;
  username: string;
  password: string;
  from: string;
  timeoutMs: number;
}

export function kannelSender({ url, timeoutMs, ...account }: KannelSettings): SmsSender {
  return {
    async sendCode(phone, code) {
      const minutes = limits.code.validMs / MINUTE_MS;
      const text = `${code} is your Hereabouts code. It works for ${minutes} minutes. Don't share it.`;
      const request = new URL(url);
      for (const [name, value] of Object.entries({ ...account, to: phone, text })) {
        request.searchParams.set(name, value);
      }
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(request, { signal, redirect: 'error' });
      // The body may quote the number, so it stays out of the error and the log.
      await response.body?.cancel();
      if (response.status !== 202) throw new Error(`Kannel answered ${response.status}`);
    },
  };
}
