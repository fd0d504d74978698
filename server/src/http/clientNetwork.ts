import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address or IPv6 /64 prefix; one subscriber holds a whole /64. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
