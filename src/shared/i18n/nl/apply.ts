import type { apply as english } from '../en/apply';
import type { Translation } from '../types';

export const apply: Translation<typeof english> = {
  title: 'Toepassen',
  position: '%{name} · stap %{stepNumber} van %{stepCount}',
  keepConnected: 'Laat de kabel zitten en houd de app open.',
  keepAppOpen: 'Sluit de app niet af.',
  stopWaiting: 'Stoppen met wachten',
  checkAgain: 'Opnieuw controleren',
  nextController: 'Volgende controller',
  backToOverview: 'Terug naar overzicht',
  seconds: '%{seconds} s',
  stepStatus: { failed: 'Mislukt', unconfirmed: 'Niet bevestigd door de controller' },
  steps: {
    validate: {
      title: 'Valideren',
      pending: 'Wijzigingen controleren',
      running: 'Bezig met controleren',
      ok: 'Wijzigingen gecontroleerd',
      failedTitle: 'Valideren mislukt',
    },
    write: {
      title: 'Schrijven',
      pending: 'Configuratie opslaan',
      running: 'Bezig met opslaan',
      ok: 'Configuratie opgeslagen',
      failedTitle: 'Schrijven mislukt',
    },
    activate: {
      title: 'Activeren',
      pending: 'Nieuwe instellingen inschakelen',
      running: 'Bezig met omschakelen',
      ok: 'Configuratie geaccepteerd',
      failedTitle: 'Activeren mislukt',
    },
    reconnect: {
      title: 'Opnieuw verbinden',
      pending: 'Opnieuw inloggen',
      running: 'Bezig met inloggen',
      ok: 'Weer verbonden',
      failedTitle: 'Verbinden mislukt',
    },
    verify: {
      title: 'Verifiëren',
      pending: 'Instellingen teruglezen',
      running: 'Bezig met teruglezen',
      ok: 'Instellingen kloppen',
      failedTitle: 'Verifiëren mislukt',
    },
    disableSsh: {
      title: 'SSH uitzetten',
      pending: 'Pas als de rest geverifieerd is',
      running: 'Bezig met uitzetten',
      ok: 'SSH staat uit',
      failedTitle: 'SSH uitzetten mislukt',
    },
  },
  waitingForHost: 'Wachten op %{host}',
  searchingByMac: 'Zoeken naar het nieuwe adres',
  replug: {
    title: 'Steek de kabel om of wijzig het adres van de telefoon',
    otherSubnet:
      'De controller gaat naar %{controllerSubnet}, maar deze telefoon zit in %{phoneSubnet}. De app blijft maximaal 10 minuten zoeken.',
    noAddress:
      'De controller gaat naar %{controllerSubnet}, maar deze telefoon heeft geen bekabeld adres. De app blijft maximaal 10 minuten zoeken.',
  },
  otherDevice: {
    title: 'Een ander apparaat antwoordt op %{hosts}',
    message: 'Het heeft niet de identiteit van deze controller en kreeg dus geen wachtwoord.',
  },
  verified: {
    title: 'Controller ingesteld',
    sameAddress: '%{name} gebruikt de nieuwe configuratie en alle instellingen kloppen.',
    newAddress: '%{name} is terug op het nieuwe adres en alle instellingen kloppen.',
    exceptSshTitle: 'Ingesteld, op SSH na',
    exceptSsh: 'Alle andere instellingen van %{name} zijn geverifieerd.',
    address: 'Adres',
    time: 'Geverifieerd',
  },
  ssh: {
    off: {
      title: 'SSH staat uit',
      message: 'Na het verbreken kan deze app niet meer met de controller verbinden.',
    },
    stillOn: {
      title: 'SSH staat nog aan',
      message: 'Uitzetten is mislukt. Inloggen op de controller kan nog steeds.',
    },
    unconfirmed: {
      title: 'SSH staat mogelijk nog aan',
      message:
        'De controller heeft de wijziging niet bevestigd. SSH kan nu uit staan, of na een herstart.',
    },
  },
  failures: {
    timeout: 'De controller antwoordde niet op tijd. Controleer de kabel en probeer het opnieuw.',
    connectionClosed: 'De verbinding viel weg. Controleer de kabel en probeer het opnieuw.',
    outputTooLarge:
      'De controller stuurde meer gegevens dan de app kan verwerken. Herstart hem en probeer het opnieuw.',
    uploadFailed:
      'De controller weigerde het bestand. Mogelijk is zijn opslag vol. Herstart hem en probeer het opnieuw.',
    commandFailed: 'De controller meldde een fout. Herstart hem als het opnieuw misgaat.',
    protocolError:
      'Het antwoord van de controller was onleesbaar. Controleer de firmware als het opnieuw misgaat.',
    unreachable:
      'De controller antwoordt niet. Controleer de kabel en de led en probeer het opnieuw.',
    passwordRejected: 'De controller weigerde het wachtwoord. Ga terug en log opnieuw in.',
    addressInUse:
      'Het nieuwe IP-adres is al in gebruik op dit netwerk. Ga terug en kies een ander.',
    blockedByVpn:
      'Een VPN op deze telefoon blokkeert de kabel. Zet die uit en probeer het opnieuw.',
    recordFailed:
      'Vastleggen in de geschiedenis is mislukt. Maak opslagruimte vrij op de telefoon en probeer het opnieuw.',
    rejected:
      'De controller weigerde de nieuwe instellingen. Probeer het opnieuw, of ga terug om ze aan te passen.',
    mismatch:
      'De teruggelezen instellingen wijken af van wat je hebt ingevuld. Probeer ze opnieuw te schrijven.',
    internalError: 'Er ging iets mis in de app. Een nieuwe poging controleert eerst de controller.',
  },
  rejectionReason: 'Reden van de controller',
  differingFields: 'Instellingen die afwijken',
  controllerState: {
    unchanged: {
      title: 'De controller is niet gewijzigd',
      message: 'Hij houdt zijn oude instellingen, ook na een herstart.',
    },
    earlierRunUnverified: {
      title: 'Een herstart kan een eerdere wijziging activeren',
      message:
        'Er is nu niets gewijzigd, maar in de geschiedenis staat een wijziging van deze controller die niet is geverifieerd.',
    },
    mayApplyAtRestart: {
      title: 'Een herstart kan de nieuwe instellingen activeren',
      message:
        'Bij de laatste controle waren de oude instellingen actief, maar de nieuwe staan mogelijk al op de controller.',
    },
    partlyApplied: {
      title: 'Niet alle nieuwe instellingen zijn actief',
      message: 'Een herstart kan de rest activeren.',
    },
  },
  notVerified: {
    title: 'Niet geverifieerd',
    reasons: {
      timeout:
        'De controller kwam niet op tijd terug. Kijk de kabel en de led na en controleer opnieuw.',
      stopped: 'Je bent gestopt met wachten voordat de controller terug was.',
      passwordRejected:
        'De controller antwoordt, maar weigerde de inloggegevens. Wacht even en controleer opnieuw.',
      noLease:
        'De controller staat op DHCP, maar heeft nog geen adres. Kijk de DHCP-server na en controleer opnieuw.',
    },
    storedTitle: 'De nieuwe instellingen zijn opgeslagen',
    storedMessage:
      'Ze zijn mogelijk al actief, of worden dat na een herstart van de controller. Je kunt dit ook later controleren, vanuit de geschiedenis.',
  },
  access: {
    title: 'Mogelijk bereikbaar via',
    firstHost: 'Probeer eerst',
    otherHost: 'Anders',
    dhcpAddress: 'Een adres via DHCP',
    password: 'Wachtwoord',
    passwordStates: { old: 'Niet gewijzigd', new: 'Het nieuwe', either: 'Het nieuwe of het oude' },
  },
  recordUpdateFailed: {
    title: 'De geschiedenis is niet bijgewerkt',
    message:
      'Dit resultaat kon niet op de telefoon worden opgeslagen en staat in de geschiedenis als niet geverifieerd. Maak opslagruimte vrij en controleer het daar.',
  },
};
