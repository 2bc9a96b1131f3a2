import { parseAddress } from '@/discovery/input';

/**
 * A port that is pasted with an address, as in `192.168.1.40:1502`, stays in that field and goes
 * with it. Meanwhile the Port field shows it, and has its own value back afterwards.
 */
export function pastedPortIn(...addresses: string[]): string | undefined {
  const ports = addresses.map(parseAddress).map((address) => address.ok && address.value.port);
  return ports.find(Boolean)?.toString();
}

/** What an address field becomes when the Port field is typed in. */
export function withoutPort(text: string): string {
  const address = parseAddress(text);
  return address.ok && address.value.port ? address.value.host : text;
}
