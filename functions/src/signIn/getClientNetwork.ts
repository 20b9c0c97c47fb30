import ipaddr from 'ipaddr.js';

// One subscriber controls a whole /64, which is four 16-bit parts.
const IPV6_NETWORK_PART_COUNT = 4;

/**
 * Returns the IPv4 address or IPv6 network of the client. Google's front end appends the peer's
 * address to X-Forwarded-For; the earlier entries are supplied by the client and are ignored.
 */
export function getClientNetwork(forwardedForHeader: string): string {
  const lastEntry = forwardedForHeader.slice(forwardedForHeader.lastIndexOf(',') + 1);
  const address = ipaddr.process(lastEntry.trim());
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}
