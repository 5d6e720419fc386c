import { Bonjour, type Service } from 'bonjour-service';

import type { MdnsBrowser } from '@controller/transports';

/** A responder ignores a query for a record that it sent less than a second ago (RFC 6762 §6). */
const REPEAT_QUERY_DELAYS_MS = [1000, 3000];

export const nodeMdnsBrowser: MdnsBrowser = {
  browseServices(serviceName, listener) {
    function reportService({ addresses = [], port, txt }: Service): void {
      listener.onServiceResolved({ addresses, port, txt: (txt ?? {}) as Record<string, string> });
    }

    const bonjour = new Bonjour();
    const browser = bonjour.find({ type: serviceName }, reportService);
    browser.on('txt-update', reportService).on('srv-update', reportService);
    const timers = REPEAT_QUERY_DELAYS_MS.map((delayMs) =>
      setTimeout(() => browser.update(), delayMs),
    );
    return {
      remove() {
        timers.forEach(clearTimeout);
        browser.stop();
        bonjour.destroy();
      },
    };
  },
};
