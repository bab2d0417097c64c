const THIS_COMPUTER = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE_IPV4 =
  /^(10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(f[cd]|fe[89ab])/;
const PRIVATE_NAME = /^[^.:]+$|\.(local|lan|internal|home\.arpa)$/;

/** From where a phone can open an address. */
export function reachOf(address: string): 'computer' | 'network' | 'internet' {
  const host = /\/\/(\[.*?\]|[^:/]*)/.exec(address)?.[1]?.toLowerCase() ?? '';
  if (THIS_COMPUTER.test(host)) return 'computer';
  const isPrivate = [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((form) => form.test(host));
  return isPrivate ? 'network' : 'internet';
}
