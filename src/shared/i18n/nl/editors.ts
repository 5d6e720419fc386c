import type { editors as english } from '../en/editors';
import type { Translation } from '../types';

export const editors: Translation<typeof english> = {
  sections: { network: 'Netwerk', server: 'Server', time: 'Tijd', security: 'Beveiliging' },
  fields: {
    network: {
      mode: 'Adrestoewijzing',
      ip: 'IP-adres',
      prefix: 'Prefix of subnetmasker',
      gateway: 'Gateway',
      dns: 'DNS-servers',
      hostname: 'Hostnaam',
    },
    server: { host: 'Serveradres', port: 'Serverpoort', useTls: 'TLS' },
    time: { ntpServers: 'Tijdservers', timezone: 'Tijdzone' },
    security: {
      newPassword: 'Nieuw wachtwoord',
      passwordConfirmation: 'Herhaal nieuw wachtwoord',
      sshEnabled: 'SSH-toegang',
    },
  },
  modes: { dhcp: 'DHCP', static: 'Statisch' },
  optional: 'Optioneel',
  subnetMask: 'Subnetmasker',
  hints: {
    hostname: 'Onder deze naam staat de controller in de lijst.',
    serverHost: 'De hostnaam of het IP-adres van de toegangs\u00ADcontrole\u00ADserver.',
    useTls: 'Versleutelt de verbinding met de server',
    sshEnabled: 'Nodig voor deze app',
    newPassword: 'Laat leeg om het huidige wachtwoord te houden.',
  },
  profilePassword: {
    title: 'Wachtwoord van ‘%{name}’',
    message:
      'De controller krijgt het wachtwoord van dit profiel. Je kunt het bekijken in Instellingen.',
    remove: 'Niet gebruiken',
  },
  lease: {
    title: 'Ontvangen via DHCP',
    footer: 'De DHCP-server bepaalt deze waarden. Kies Statisch om ze te wijzigen.',
    missing: 'De controller heeft nog geen DHCP-lease.',
  },
  lists: {
    remove: '%{label} verwijderen',
    network: {
      dns: {
        entry: 'DNS-server',
        add: 'DNS-server toevoegen',
        full: 'Een controller gebruikt maximaal %{maxCount} DNS-servers.',
      },
    },
    time: {
      ntpServers: {
        entry: 'Tijdserver',
        add: 'Tijdserver toevoegen',
        full: 'Een controller gebruikt maximaal %{maxCount} tijdservers (NTP).',
      },
    },
  },
  timeZonePicker: {
    search: 'Zoek stad of regio',
    phoneZone: 'Tijdzone van deze telefoon',
    noMatchTitle: 'Geen resultaten',
    noMatchMessage: 'Probeer de Engelse naam van een grote stad in de buurt, zoals Brussels.',
    showAll: 'Alle tijdzones tonen',
  },
  passwordChecklist: {
    hasValidLength: '%{minLength} t/m %{maxLength} tekens',
    hasLetter: 'Minstens één letter',
    hasDigit: 'Minstens één cijfer',
    isConfirmed: 'Twee keer hetzelfde ingevuld',
    met: '%{rule}: in orde',
    unmet: '%{rule}: nog niet in orde',
  },
  issues: {
    required: 'Vul een waarde in',
    invalidAddress: 'Ongeldig adres',
    reservedAddress: 'Dit adres is gereserveerd. Geen apparaat kan het gebruiken.',
    loopbackAddress: 'Dit is een loopbackadres. Andere apparaten kunnen het niet bereiken.',
    multicastAddress: 'Dit is een multicastadres. Geen apparaat kan het gebruiken.',
    networkAddress: 'Dit is het netwerkadres van het subnet. Geen apparaat kan het gebruiken.',
    broadcastAddress: 'Dit is een broadcastadres. Geen apparaat kan het gebruiken.',
    invalidPrefix: 'Vul een prefix van 0 t/m 32 in, of een masker zoals 255.255.255.0',
    nonContiguousMask: 'Dit is geen geldig subnetmasker. Een voorbeeld is 255.255.255.0',
    invalidPort: 'Vul een poort van 1 t/m 65535 in',
    hostOnly: 'Vul alleen de host in, zonder https://, poort of pad',
    containsSpace: 'Een naam mag geen spaties bevatten. Gebruik een streepje.',
    invalidCharacter:
      'Een naam mag geen ‘%{character}’ bevatten. Gebruik letters, cijfers en streepjes.',
    misplacedHyphen: 'Geen deel van een naam mag met een streepje beginnen of eindigen',
    misplacedDot: 'Een naam mag niet met een punt beginnen of twee punten na elkaar hebben',
    numericHostname: 'Dit lijkt op een getal of een adres. Gebruik een naam zoals deur-12',
    hostnameTooLong: 'Gebruik maximaal %{maxLength} tekens',
    addressIsGateway: 'Dit is het adres van de gateway. Kies een ander adres.',
    gatewayOutsideSubnet: 'De gateway moet binnen %{subnet} liggen',
    tooManyEntries: 'Een controller gebruikt er maximaal %{maxCount}. Verwijder deze.',
    unknownTimeZone: 'Onbekende tijdzone. Kies er een uit de lijst.',
    passwordTooShort: 'Gebruik minstens %{minLength} tekens',
    passwordTooLong: 'Gebruik maximaal %{maxLength} tekens',
    passwordNeedsLetter: 'Gebruik minstens één letter',
    passwordNeedsDigit: 'Gebruik minstens één cijfer',
    passwordControlCharacter: 'Het wachtwoord bevat een regeleinde of een onzichtbaar teken',
    passwordMismatch: 'De twee wachtwoorden zijn niet gelijk',
    sshDisabled:
      'Met SSH uit verlies je de toegang: deze app kan daarna niet meer met de controller verbinden.',
    reconnectWithoutSsh:
      'SSH staat uit: deze wijziging verbreekt de laatste verbinding en is niet te verifiëren. Zet SSH tegelijk aan en daarna weer uit.',
    tlsDisabled: 'Zonder TLS is het verkeer tussen de controller en de server niet versleuteld.',
    switchToDhcp:
      'De controller krijgt zijn adres dan van een DHCP-server. Heeft dit netwerk er geen, dan is hij mogelijk onbereikbaar.',
    phoneOutsideSubnet:
      'Deze telefoon (%{phoneIp}) valt buiten %{subnet}. Om de wijziging te verifiëren moet je de kabel omsteken of het adres van de telefoon wijzigen.',
    addressOutsidePhoneSubnet:
      'Dit adres valt buiten het subnet van de telefoon, %{subnet}. De app kan de wijziging mogelijk niet verifiëren.',
    unusualPrefix:
      '/%{prefix} is een ongebruikelijke prefix. Vraag het na bij de netwerkbeheerder.',
    nameWithoutDns: 'Zonder DNS-server kan de controller %{host} niet opzoeken.',
    serverWithoutGateway:
      '%{host} valt buiten %{subnet}. Zonder gateway kan de controller er niet bij.',
  },
};
