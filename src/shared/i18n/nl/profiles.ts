import type { profiles as english } from '../en/profiles';
import type { Translation } from '../types';

export const profiles: Translation<typeof english> = {
  title: 'Locatie\u00ADprofielen',
  add: 'Profiel toevoegen',
  saveFromRun: 'Opslaan als locatieprofiel',
  listFooter: 'Log in op een controller en tik op ‘Profiel gebruiken’ om er een toe te passen.',
  empty: {
    title: 'Geen locatieprofielen',
    message:
      'In een profiel staan de instellingen die alle deuren van een locatie delen. Daarna vul je per controller alleen de deurnaam in.',
  },
  fields: {
    profile: {
      name: 'Profielnaam',
      firstAddress: 'Eerste adres',
      lastAddress: 'Laatste adres',
      hostnamePrefix: 'Voorvoegsel hostnaam',
    },
  },
  issues: {
    duplicateName: 'Een ander profiel heeft deze naam al',
    rangeReversed: 'Het laatste adres mag niet lager zijn dan het eerste',
    rangeOutsideSubnet: 'Het laatste adres moet binnen %{subnet} liggen',
  },
  form: {
    newTitle: 'Nieuw profiel',
    editTitle: 'Profiel bewerken',
    namePlaceholder: 'Locatie of gebouw',
    rangeHint: 'Elke controller krijgt het eerste vrije adres uit deze reeks.',
    dhcpHint: 'Elke controller krijgt zijn adres van de DHCP-server op locatie.',
    exampleDoorName: 'Hal 2',
    hostnameHint: 'De deur ‘%{doorName}’ krijgt de hostnaam %{hostname}.',
    errorCount: {
      one: 'Corrigeer 1 veld om op te slaan.',
      other: 'Corrigeer %{count} velden om op te slaan.',
    },
    saved: 'Profiel opgeslagen',
    notLinked:
      'Het profiel is opgeslagen, maar deze controller staat niet in de geschiedenis ervan.',
  },
  detail: {
    subtitle: 'Locatieprofiel',
    edit: 'Profiel bewerken',
    export: 'Geschiedenis exporteren',
    recordCount: { one: '1 registratie', other: '%{count} registraties' },
    noRecords: 'Nog geen registraties voor dit profiel',
  },
  deletion: {
    action: 'Profiel verwijderen',
    title: '‘%{name}’ verwijderen?',
    message: 'Controllers houden hun instellingen en de geschiedenis blijft bewaard.',
    failed: 'Het profiel is niet verwijderd. Probeer het opnieuw.',
  },
  password: {
    title: 'Controller\u00ADwachtwoord',
    none: 'Controllers houden hun eigen wachtwoord',
    included: 'Met wachtwoord',
    erased: 'Wachtwoord gewist',
    hints: {
      none: 'Optioneel. Elke controller krijgt dit wachtwoord. Het blijft versleuteld op deze telefoon.',
      stored: 'Laat leeg om het opgeslagen wachtwoord te houden.',
      invalidated: 'Vul hetzelfde wachtwoord in als eerst.',
    },
    omitted: 'De andere instellingen kun je ook zonder vergrendeling opslaan.',
    savePrompt: 'Ontgrendel om het wachtwoord van ‘%{name}’ op te slaan',
    unlockPrompt: 'Ontgrendel het wachtwoord van ‘%{name}’',
    controllerCount: 'Aantal controllers',
    inUse: {
      title: {
        one: '1 controller heeft het wachtwoord van dit profiel',
        other: '%{count} controllers hebben het wachtwoord van dit profiel',
      },
      message: {
        one: 'Die houdt dat wachtwoord, maar deze telefoon vergeet het. Zorg dat je het kent, anders kun je er niet meer inloggen.',
        other:
          'Ze houden dat wachtwoord, maar deze telefoon vergeet het. Zorg dat je het kent, anders kun je er niet meer inloggen.',
      },
    },
    replacement: {
      title: 'Wachtwoord vervangen?',
      message: 'Alleen controllers die je vanaf nu instelt, krijgen het nieuwe.',
    },
    reentry: {
      title: 'Is dit hetzelfde wachtwoord?',
      message:
        'Latchwire kan het niet met het gewiste wachtwoord vergelijken. Wijkt het af, dan kun je er niet mee inloggen.',
      confirm: 'Ja, opslaan',
    },
    deletion: {
      action: 'Wachtwoord verwijderen',
      title: 'Wachtwoord verwijderen?',
      message: 'Controllers die je vanaf nu instelt, houden hun eigen wachtwoord.',
    },
  },
  door: {
    open: 'Profiel gebruiken',
    title: '‘%{name}’ gebruiken',
    chooseProfile: 'Ander profiel kiezen',
    name: 'Deurnaam',
    namePlaceholder: 'Bijvoorbeeld %{doorName}',
    nameHint: 'Hiervan wordt de hostnaam gemaakt.',
    nameRequired: 'Vul een naam in met een letter of cijfer',
    hostnamePreview: 'Hostnaam: %{hostname}',
    duplicateHostname: 'Controller %{mac} heeft deze hostnaam al.',
    address: {
      searching: 'Zoeken…',
      proposed: 'Eerste vrije',
      kept: 'Ongewijzigd',
      dhcp: 'Via DHCP',
      notProbed:
        'De telefoon kan dit adres hiervandaan niet controleren. Zorg dat geen ander apparaat het heeft.',
      reserved: 'Dit adres is al bekend van een andere controller of een ander apparaat.',
      outsideRange: 'Dit valt buiten de reeks van het profiel, %{firstAddress} t/m %{lastAddress}.',
    },
    rangeFull: {
      title: 'De adresreeks is vol',
      message:
        'Van %{firstAddress} t/m %{lastAddress} is geen adres vrij. Typ er een of maak de reeks van het profiel groter.',
    },
    setClock: 'Klok gelijkzetten',
    clockUnknown: 'De klok is niet uitgelezen',
    submit: 'Wijzigingen nakijken',
    submitWithoutPassword: 'Wachtwoord overslaan',
    failures: {
      canceled:
        'Er is niets gewijzigd. Probeer opnieuw te ontgrendelen of sla het nieuwe wachtwoord over.',
      noScreenLock:
        'Stel er een in om het wachtwoord van dit profiel te ontgrendelen, of sla het nieuwe wachtwoord over.',
      invalidated:
        'De vergrendeling van je telefoon is gewijzigd. Vul het wachtwoord opnieuw in of sla het over.',
      unreadable: 'Er is niets gewijzigd. Probeer het opnieuw of sla het nieuwe wachtwoord over.',
      clockNotSet:
        'Controleer de verbinding en probeer het opnieuw, of haal het vinkje weg om toch verder te gaan.',
    },
  },
};
