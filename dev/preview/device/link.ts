import { devEndpoints } from '../../server/endpoints';
import { devApi } from '../devApi';
import type { LinkConditions } from '../link/conditions';

/** The phone's end of `phoneLinks`. */
export interface LinkControl {
  serverUrl: string;
  change(conditions: Partial<LinkConditions>): Promise<void>;
  /** Tells each code that the server "texts" at this phone's request. */
  onTextedCode(listener: (code: string) => void): void;
}

export function createLink(id: string): LinkControl {
  const serverUrl = `${location.origin}/__link/${id}`;
  const control = (subject: string, body?: string): Promise<Response> =>
    fetch(`/link-control/${id}/${subject}`, { method: 'POST', body });

  async function latestCode(): Promise<string> {
    const params = (await (await control('code-request')).json()) as { phone: string };
    return (await devApi.call(devEndpoints.code, { params })).code;
  }

  return {
    serverUrl,
    change: async conditions => void (await control('conditions', JSON.stringify(conditions))),
    onTextedCode(listener) {
      new PerformanceObserver(finished => {
        const [request] = finished.getEntriesByName(`${serverUrl}/auth/code`);
        if (!request || (request as PerformanceResourceTiming).responseStatus >= 400) return;
        // A request that never reached the server has no code to show.
        latestCode().then(listener, () => undefined);
      }).observe({ type: 'resource' });
    },
  };
}
