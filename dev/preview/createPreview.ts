import type { SharedFile } from '@services/adapters';
import { createServices, type Services } from '@services/createServices';

import { persistPhone } from './phonePersistence';
import { version } from '../../package.json';
import { createSimulatedPhone, type SimulatedPhone } from '../simulator/simulatedPhone';
import {
  createSimulatedSite,
  type SimulatedSite,
  type SiteOptions,
} from '../simulator/simulatedSite';

export interface Preview {
  site: SimulatedSite;
  phone: SimulatedPhone;
  services: Services;
}

function downloadFile({ fileName, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createPreview(siteOptions?: SiteOptions): Preview {
  const site = createSimulatedSite(siteOptions);
  const phone = createSimulatedPhone();
  persistPhone(phone);

  const services = createServices({
    ...site.transports,
    ...phone.adapters,
    shareSheet: {
      async shareFile(file) {
        await phone.adapters.shareSheet.shareFile(file);
        downloadFile(file);
      },
    },
    buildInfo: { appVersion: version, diagnosticsEndpoint: null },
    computeSha256: async (bytes) =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
    createUuid: () => crypto.randomUUID(),
  });

  return { site, phone, services };
}
