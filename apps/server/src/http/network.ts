import ipaddr from 'ipaddr.js';

/** Whom a limit counts against. One IPv6 visitor holds a whole /64; any other subject is itself. */
export function countedAs(subject: string): string {
  if (!ipaddr.IPv6.isValid(subject)) return subject;
  const address = ipaddr.process(subject);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
