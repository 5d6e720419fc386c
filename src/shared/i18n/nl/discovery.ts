import type { discovery as english } from '../en/discovery';
import type { Translation } from '../types';

export const discovery: Translation<typeof english> = {
  title: 'Controllers',
  search: 'Zoek op naam of MAC',
  rescan: 'Opnieuw scannen',
  showGuide: 'Installatiehulp tonen',
  openTetheringSettings: 'Tethering instellen',
  controllerCount: { one: '1 controller', other: '%{formattedCount} controllers' },
  otherModels: 'Andere modellen',
  link: {
    disconnected: 'Geen bekabeld netwerk',
    waitingForAddress: 'Kabel aangesloten',
    wired: 'Bekabeld: %{ip}/%{prefix}',
    tethering: 'Tethering actief',
  },
  scan: {
    disconnected: 'Scannen start na het aansluiten.',
    waitingForAddress: 'De telefoon heeft nog geen adres.',
    running: 'Scannen · %{probedCount} van %{totalCount} adressen',
    idle: 'Blijft zoeken naar controllers',
    blocked: 'Scannen is geblokkeerd',
  },
  row: {
    seenNow: 'Nu',
    seenAgo: '%{duration} geleden',
    notSeenFor: '%{duration} niet gezien',
    configured: 'Ingesteld',
    notVerified: 'Niet geverifieerd',
    unsupported: 'Gebruik voor dit model de configuratietool op de pc',
    outsideSubnet: 'Ander subnet',
  },
  empty: {
    disconnected: {
      title: 'Sluit de kabel aan',
      message:
        'Steek de USB-C-ethernetadapter in je telefoon en leg een kabel naar het netwerk of direct naar de controller.',
    },
    waitingForAddress: {
      title: 'Wachten op een adres',
      message:
        'Dit kan een minuut duren. Komt er geen adres? Probeer een andere poort of vraag of er DHCP is.',
    },
    permissionDenied: {
      title: 'Geef toegang tot het lokale netwerk',
      message:
        'Anders kan Latchwire geen controllers vinden of bereiken. Zet dit aan in je telefooninstellingen.',
    },
    blockedByVpn: {
      title: 'Een VPN blokkeert de kabel',
      message:
        'Geen enkele controller is bereikbaar. Zet de VPN op je telefoon uit en scan opnieuw.',
    },
    searching: {
      title: 'Controllers zoeken',
      message: 'Een controller verschijnt hier zodra de led continu groen brandt.',
    },
    notFound: {
      title: 'Geen controllers gevonden',
      message: 'Latchwire blijft zoeken.',
    },
  },
  hints: {
    led: { title: 'Controleer de led', message: 'Die moet continu groen branden.' },
    cable: { title: 'Controleer de kabel', message: 'Druk de adapter en beide stekkers aan.' },
    tethering: { title: 'Controleer tethering', message: 'Aan bij een directe kabel, anders uit.' },
  },
  noMatch: {
    title: 'Geen resultaten',
    message: 'Probeer een deel van de naam of de laatste vier tekens van het MAC-adres.',
    showAll: 'Alle controllers tonen',
  },
  subnetTooLarge: {
    title: 'Netwerk te groot voor scan',
    message: 'Je ziet alleen controllers die zich melden of die je eerder gebruikte.',
  },
  listFull: {
    title: 'De lijst is vol',
    message: 'Er passen %{limit} controllers in. De overige worden niet getoond.',
  },
  connect: {
    title: 'Verbinden via adres',
    host: 'Adres',
    hostPlaceholder: 'IPv4 of IPv6',
    port: 'Poort',
    submit: 'Verbinden',
    probing: 'Controller zoeken',
    hostError: {
      required: 'Vul het adres van de controller in',
      invalidAddress: 'Ongeldig adres',
      hostOnly: 'Vul alleen het adres in, zonder iets ervoor of erna',
      noWiredLink: 'Sluit de kabel aan om een link-local-adres te gebruiken',
    },
    invalidPort: 'Vul een poort van 1 t/m 65535 in',
  },
};
