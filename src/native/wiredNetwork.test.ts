import { Linking } from 'react-native';

import { DISCONNECTED_LINK, SITE_LINK } from '@test/fixtures/links';

import { wiredNetwork } from './wiredNetwork';
import { wiredNetworkModule } from '../../modules/wired-network/WiredNetworkModule';

jest.mock('../../modules/wired-network/WiredNetworkModule', () => ({
  wiredNetworkModule: new (jest.requireActual('expo').EventEmitter)(),
}));

function emitLinks(links) {
  const reportedLinks = [];
  const subscription = wiredNetwork.addLinkListener((link) => reportedLinks.push(link));
  links.forEach((link) => wiredNetworkModule.emit('onLinkChange', link));
  subscription.remove();
  return reportedLinks;
}

describe('addLinkListener', () => {
  it.each([
    ['an unplugged cable', DISCONNECTED_LINK],
    ['a replug with the same address', { ...SITE_LINK, linkId: 'network-101' }],
    ['a new prefix', { ...SITE_LINK, prefix: 16 }],
  ])('reports %s', (_description, nextLink) => {
    expect(emitLinks([SITE_LINK, nextLink])).toEqual([SITE_LINK, nextLink]);
  });

  it('drops a repeated link whose keys are in another order', () => {
    const reorderedLink = Object.fromEntries(Object.entries(SITE_LINK).reverse());

    expect(emitLinks([SITE_LINK, reorderedLink])).toEqual([SITE_LINK]);
  });
});

describe('openTetheringSettings', () => {
  beforeEach(() => Linking.sendIntent.mockReset());

  it('opens the tethering settings', async () => {
    await wiredNetwork.openTetheringSettings();

    expect(Linking.sendIntent.mock.calls).toEqual([['android.settings.TETHER_SETTINGS']]);
  });

  it('opens the wireless settings on a phone that has no such activity', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent with action'));

    await wiredNetwork.openTetheringSettings();

    expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.WIRELESS_SETTINGS');
  });
});
