import { devEndpoints } from '../../server/endpoints';
import { devApi } from '../devApi';

/** The phone's end of `phoneLinks`. */
interface Link {
  serverUrl: string;
  setUp(up: boolean): Promise<void>;
  /** Tells each code that the server "texts" at this phone's request. */
  onTextedCode(listener: (code: string) => void): void;
}

export function createLink(id: string): Link {
  const serverUrl = `${location.origin}/link/${id}`;
  const control = (action: string): Promise<Response> =>
    fetch(`/link-control/${id}/${action}`, { method: 'POST' });

  async function latestCode(): Promise<string> {
    const params = (await (await control('code-request')).json()) as { phone: string };
    return (await devApi.call(devEndpoints.code, { params })).code;
  }

  return {
    serverUrl,
    setUp: async up => void (await control(up ? 'up' : 'down')),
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
