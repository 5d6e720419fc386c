import type { history as english } from '../en/history';
import type { Translation } from '../types';

export const history: Translation<typeof english> = {
  title: 'Geschiedenis',
  count: { one: '1 registratie', other: '%{formattedCount} registraties' },
  search: 'Naam, adres of MAC',
  filter: { label: 'Tonen', all: 'Alles', unresolved: 'Te controleren' },
  empty: {
    title: 'Nog geen geschiedenis',
    message:
      'Elke keer dat je instellingen toepast, legt Latchwire hier de controller en het resultaat vast.',
  },
  noMatch: {
    title: 'Geen resultaten',
    message: 'Probeer een deel van de hostnaam, de profielnaam, het IP- of MAC-adres.',
    showAll: 'Alle registraties tonen',
  },
  statuses: { verified: 'Geverifieerd', notVerified: 'Niet geverifieerd', failed: 'Mislukt' },
  addressChange: 'van %{oldAddress} naar %{newAddress}',
  columns: {
    time: 'Tijdstip',
    profile: 'Profiel',
    hostname: 'Hostnaam',
    mac: 'MAC-adres',
    model: 'Model',
    firmware: 'Firmware',
    oldAddress: 'Oud adres',
    newAddress: 'Nieuw adres',
    server: 'Server',
    serverPort: 'Serverpoort',
    status: 'Status',
  },
  record: {
    password: 'Wachtwoord',
    newPassword: 'Nieuw',
    change: 'Wijziging',
    controller: 'Controller',
    explanations: {
      verified: 'De instellingen zijn teruggelezen van de controller en kwamen overeen.',
      failed:
        'Deze instellingen zijn niet of niet allemaal toegepast. Log in om te zien wat actief is.',
      interrupted: 'De app is gesloten voordat de instellingen waren teruggelezen.',
      notVerified: 'De app heeft niet bevestigd dat deze instellingen actief zijn.',
      superseded:
        'Een latere wijziging van deze controller is geverifieerd, dus controle is niet meer nodig.',
    },
    delete: 'Registratie verwijderen',
    deleteTitle: 'Deze registratie verwijderen?',
    deleteMessage:
      'De registratie van %{name} wordt van deze telefoon verwijderd. Op de controller verandert niets.',
    deleteFailed: 'De registratie is niet verwijderd. Probeer het opnieuw.',
  },
  clear: {
    action: 'Geschiedenis wissen',
    title: 'De geschiedenis wissen?',
    message:
      'Alle registraties worden van deze telefoon verwijderd en locatieprofielen houden die adressen niet meer bezet. Exporteer ze eerst als je ze nodig hebt.',
    failed: 'De geschiedenis is niet gewist. Probeer het opnieuw.',
  },
  unresolvedLoss:
    'Zonder registratie weet de app niet meer op welk adres een controller kan zitten.',
  export: {
    action: 'Exporteren',
    title: 'Geschiedenis exporteren',
    message: 'Een CSV-bestand voor Excel, zonder wachtwoorden.',
    all: 'Alle registraties',
    failed: 'Exporteren is mislukt. Er is niets verloren gegaan. Probeer het opnieuw.',
  },
  unresolved: {
    title: '%{name} is niet geverifieerd',
    count: {
      one: '1 wijziging is niet geverifieerd',
      other: '%{count} wijzigingen zijn niet geverifieerd',
    },
    names: '%{names} en nog %{count}',
    show: 'Bekijken en controleren',
    checkNow: 'Nu controleren',
  },
  locate: {
    searching: 'Controller zoeken',
    title: 'Controller niet gevonden',
    notFound:
      '%{name} antwoordt niet op dit netwerk. Controleer de led en de kabel, en of je telefoon in hetzelfde subnet zit.',
    noLink:
      'Je telefoon heeft geen bekabeld netwerk. Sluit de adapter en de kabel aan en probeer het opnieuw.',
    sshOff: 'Deze wijziging zet SSH uit. Als dat is gelukt, is controleren niet meer mogelijk.',
    showRecord: 'Registratie bekijken',
  },
  check: {
    reading: {
      title: 'Instellingen controleren',
      message: 'De actieve instellingen van %{name} worden gelezen.',
    },
    verified: {
      title: 'Wijziging geverifieerd',
      message: 'Alle instellingen van %{name} kloppen.',
    },
    address: 'Adres',
    mismatch: {
      title: 'Instellingen wijken af',
      message: 'Dit wijkt af op %{name}: %{fields}.',
      expected: 'Bedoeld',
      active: 'Actief',
      passwordInactive: 'De controller heeft nog een ander wachtwoord.',
      restartTitle: 'Een herstart kan de wijziging alsnog activeren',
      restartMessage:
        'De instellingen staan mogelijk al op de controller. Pas ze opnieuw toe via het overzicht, of herstart hem en controleer opnieuw. Wijken ze dan nog af, markeer de wijziging dan als mislukt.',
      markFailed: 'Markeren als mislukt',
      markedFailed: 'Gemarkeerd als mislukt',
    },
    passwordUnconfirmed: {
      title: 'Was dat het nieuwe wachtwoord?',
      message:
        'De instellingen van %{name} kloppen. Er is ook een wachtwoord ingesteld. Dat is pas geverifieerd als je er net mee bent ingelogd.',
      new: 'Ja, het nieuwe',
      old: 'Nee, het oude',
      unsure: 'Ik weet het niet zeker',
    },
    readFailed: {
      title: 'Uitlezen is mislukt',
      message:
        'Op %{name} is niets aangepast en de wijziging is nog niet geverifieerd. Controleer de kabel en probeer het opnieuw.',
    },
    saveFailed: {
      title: 'Het resultaat is niet opgeslagen',
      message:
        'In de geschiedenis staat %{name} nog als niet geverifieerd. Maak opslagruimte vrij en probeer het opnieuw.',
    },
    passwordPrompt: 'Ontgrendel het profielwachtwoord om te bevestigen dat het actief is',
    openOverview: 'Overzicht openen',
    backToControllers: 'Terug naar controllers',
  },
};
