import { BlockList, isIPv6 } from 'node:net';

/** URL.hostname keeps the brackets of an IPv6 address. */
const LOOPBACK_HOST_NAMES = ['localhost', '[::1]'];

const loopbackRanges = new BlockList();
loopbackRanges.addSubnet('127.0.0.0', 8, 'ipv4');
loopbackRanges.addAddress('::1', 'ipv6');

/** Takes an IP address or a URL's host name. */
export function isLoopbackHost(host) {
  return LOOPBACK_HOST_NAMES.includes(host) || loopbackRanges.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}
