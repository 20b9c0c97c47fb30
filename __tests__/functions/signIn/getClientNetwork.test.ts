import { getClientNetwork } from '../../../functions/src/signIn/getClientNetwork';

describe('getClientNetwork', () => {
  it('ignores the entries that the client supplied', () => {
    expect(getClientNetwork('text, 192.0.2.1, 198.51.100.7')).toBe('198.51.100.7');
  });

  it('returns one value for the addresses of an IPv6 /64', () => {
    expect(getClientNetwork('2001:db8::1')).toBe(getClientNetwork('2001:db8:0:0:a:b:c:d'));
  });

  it('distinguishes IPv6 networks', () => {
    expect(getClientNetwork('2001:db8:0:1::1')).not.toBe(getClientNetwork('2001:db8:0:2::1'));
  });

  it('treats an IPv4-mapped address as IPv4', () => {
    expect(getClientNetwork('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });
});
