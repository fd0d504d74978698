export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_PORT_BASE = 8080;
const MAX_PORT_BASE = 65_500;

export interface DevPorts {
  preview: number;
  api: number;
  inbox: number;
  smtp: number;
  coachModel: number;
  identity: number;
}

/** Returns consecutive ports above `CAIRNWELL_PORT_BASE`, or above `defaultBase` if it is unset. */
export function getPorts(defaultBase = DEFAULT_PORT_BASE): DevPorts {
  const setting = process.env.CAIRNWELL_PORT_BASE;
  const base = Number(setting || defaultBase);
  if (!Number.isInteger(base) || base < 1024 || base > MAX_PORT_BASE) {
    throw new RangeError(`CAIRNWELL_PORT_BASE=${setting} must be from 1024 to ${MAX_PORT_BASE}`);
  }
  return {
    preview: base + 1,
    api: base + 2,
    inbox: base + 3,
    smtp: base + 4,
    coachModel: base + 5,
    identity: base + 6,
  };
}

export function getDatabaseName(defaultName = 'cairnwell_dev'): string {
  return process.env.CAIRNWELL_DATABASE || defaultName;
}
