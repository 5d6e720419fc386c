import type { ControllerOptions } from './controllerOptions';

export const FRONT_ENTRANCE = {
  name: 'front-entrance',
  mac: '024C5710A13F',
  ip: '10.20.4.50',
  clockOffsetMs: -8 * 60_000,
} satisfies ControllerOptions;

export const LOADING_DOCK = {
  name: 'loading-dock',
  mac: '024C5710B207',
  ip: '10.20.4.51',
} satisfies ControllerOptions;

export const SERVER_ROOM = {
  name: 'server-room',
  mac: '024C5710C9D4',
  ip: '10.20.4.52',
  hasMdns: false,
} satisfies ControllerOptions;

export const STAIRWELL_B = {
  name: 'stairwell-b',
  mac: '024C5710E06B',
  ip: '10.20.4.113',
  mode: 'dhcp',
} satisfies ControllerOptions;

export const PARKING_GATE = {
  name: 'parking-gate',
  mac: '024C5708119A',
  ip: '10.20.4.31',
  model: 'DC-200',
  firmware: '2.4.0',
} satisfies ControllerOptions;

export const DEFAULT_CONTROLLERS: readonly ControllerOptions[] = [
  FRONT_ENTRANCE,
  LOADING_DOCK,
  SERVER_ROOM,
  STAIRWELL_B,
  PARKING_GATE,
];

/** Controllers as shipped: on DHCP, named after the MAC (`dc400-0001`), with the clock at 1970. */
export function createFactoryControllers(count: number, firstSerial = 1): ControllerOptions[] {
  return Array.from({ length: count }, (_, index) => {
    const serial = String(firstSerial + index).padStart(4, '0');
    return { name: `dc400-${serial}`, mac: `024C5720${serial}`, clockOffsetMs: -Date.now() };
  });
}
