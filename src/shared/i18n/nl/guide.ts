import type { guide as english } from '../en/guide';
import type { Translation } from '../types';

export const guide: Translation<typeof english> = {
  title: 'Installatiehulp',
  progress: 'Stap %{step} van %{stepCount}',
  next: 'Volgende',
  start: 'Starten',
  saveFailed: 'Latchwire kan niets opslaan. Maak opslagruimte vrij en probeer het opnieuw.',
  power: {
    title: 'Zet de controller aan',
    message: 'Wacht tot de led continu groen brandt. Daarna kun je de controller instellen.',
  },
  cable: {
    title: 'Sluit je telefoon aan',
    message: 'Gebruik de USB-C-ethernetadapter op een van deze twee manieren.',
    siteNetwork: 'Netwerk op locatie',
    siteNetworkHint: 'Gebruik een poort in hetzelfde netwerk als de controller.',
    tethering: 'Tethering',
    tetheringHint: 'Steek de kabel direct in de controller en zet ethernet-tethering aan.',
    direct: 'Directe kabel',
    directHint: 'Steek de kabel in de controller en wacht ongeveer een minuut op een adres.',
  },
  find: {
    title: 'Laat de app zoeken',
    message: 'De controller staat binnen enkele seconden in de lijst. Tik erop om in te loggen.',
  },
};
