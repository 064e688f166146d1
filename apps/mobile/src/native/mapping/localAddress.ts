const PRIVATE_IPV4 = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(f[cd][\da-f]{2}|fe80):/;
const LOCAL_NAME = /\.(local|lan|internal|home\.arpa)$/;

/** Whether an address shows that it is on the local network. A public name can lead there too. */
export function isLocalAddress(url: string): boolean {
  const host = url.split('/')[2]?.replace(/:\d+$/, '') ?? '';
  return [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some(pattern => pattern.test(host));
}
