import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  title: 'Instellingen',
  system: 'Systeem',
  saveFailed: 'Deze instelling is niet opgeslagen. Probeer het opnieuw.',
  language: { title: 'Taal', en: 'English', nl: 'Nederlands' },
  appearance: { title: 'Weergave', light: 'Licht', dark: 'Donker' },
  security: 'Beveiliging',
  commissioning: 'Inbedrijf\u00ADstelling',
  privacy: 'Privacy',
  diagnostics: {
    title: 'Diagnostiek versturen',
    footer:
      'Anonieme gebeurtenissen en foutcodes. Nooit wachtwoorden, adressen of vingerafdrukken.',
  },
  defaultPassword: {
    title: 'Standaard\u00ADwachtwoord',
    status: { none: 'Geen', stored: 'Opgeslagen', invalidated: 'Opnieuw invullen' },
    none: {
      title: 'Nog geen wachtwoord',
      message:
        'Sla de inloggegevens van je controllers op en log in zonder te typen. Ze blijven versleuteld op deze telefoon.',
      action: 'Wachtwoord instellen',
    },
    stored: {
      title: 'Versleuteld op deze telefoon',
      message:
        'Het wordt alleen gebruikt als je dat bij het inloggen aanzet, en je ontgrendelt het elke keer.',
    },
    noScreenLock: {
      title: 'Stel eerst een scherm\u00ADvergrendeling in',
      message:
        'Latchwire bewaart en ontgrendelt een wachtwoord alleen op een telefoon met een toegangscode, vingerafdruk of gezichtsherkenning.',
    },
    invalidated: {
      title: 'Opgeslagen wachtwoord is gewist',
      message:
        'De vingerafdrukken, gezichtsherkenning of vergrendeling van je telefoon zijn aangepast. Op je controllers is niets gewijzigd. Vul het wachtwoord opnieuw in.',
      action: 'Opnieuw invullen',
    },
    username: 'Gebruikers\u00ADnaam',
    password: 'Wachtwoord',
    storedAt: 'Opgeslagen op',
    replace: 'Wachtwoord vervangen',
    changeUsername: 'Gebruikersnaam wijzigen',
    usernameRequired: 'Vul een gebruikersnaam in',
    passwordRequired: 'Vul een wachtwoord in',
    formFooter:
      'Dit wijzigt alleen wat je telefoon onthoudt, niet de inloggegevens van een controller.',
    revealPrompt: 'Ontgrendel om het standaardwachtwoord te tonen',
    revealFailed: 'Het wachtwoord kan niet worden gelezen. Probeer het opnieuw.',
    savePrompt: 'Ontgrendel om het standaardwachtwoord op te slaan',
    saved: 'Opgeslagen',
    notSaved: 'Niet opgeslagen',
    saveErrors: {
      canceled: 'Het ontgrendelen is geannuleerd, dus er is niets gewijzigd. Probeer het opnieuw.',
      noScreenLock:
        'Deze telefoon heeft geen schermvergrendeling. Stel die in bij de telefooninstellingen en sla opnieuw op.',
      failed: 'Je telefoon kon het niet bewaren, dus er is niets gewijzigd. Probeer het opnieuw.',
    },
    deleteTitle: 'Standaard\u00ADwachtwoord verwijderen?',
    deleteMessage:
      'De gebruikersnaam en het wachtwoord worden van deze telefoon verwijderd. Controllers houden hun inloggegevens, dus zorg dat je die kent.',
    deleteFailed: 'Het wachtwoord is niet verwijderd. Probeer het opnieuw.',
  },
  trusted: {
    title: 'Vertrouwde controllers',
    footer: 'Latchwire waarschuwt als een van deze controllers een andere vingerafdruk toont.',
    empty: {
      title: 'Geen vertrouwde controllers',
      message:
        'Een controller verschijnt hier zodra je bij de eerste keer inloggen zijn vingerafdruk vertrouwt.',
    },
    detailTitle: 'Vertrouwde controller',
    firstTrusted: 'Vertrouwd op',
    lastUsed: 'Laatst gebruikt',
    lastAddress: 'Laatste adres',
    lastUsername: 'Gebruikersnaam',
    forget: 'Vergeten',
    forgetController: 'Controller vergeten',
    forgetTitle: 'Deze controller vergeten?',
    forgetMessage:
      'De volgende keer inloggen op %{name} geldt als eerste contact, zonder waarschuwing als de identiteit is gewijzigd.',
    forgetFailed: 'Vergeten is mislukt. Probeer het opnieuw.',
  },
  about: {
    title: 'Over Latchwire',
    version: 'Versie',
    tagline: 'Deurcontrollers in bedrijf stellen met een telefoon en een kabel.',
    supportedModel: 'Ondersteund model',
    egress: {
      title: 'Wat deze telefoon verlaat',
      footer: 'Er is geen account. Al het andere blijft op deze telefoon.',
      controller: {
        title: 'Naar de controller',
        message:
          'Je inloggegevens en de instellingen die je toepast, via SSH en pas nadat je hem vertrouwt.',
      },
      diagnostics: {
        title: 'Diagnostiek',
        message: 'De naam van een gebeurtenis, de appversie en een foutcode. Dit kun je uitzetten.',
      },
      export: {
        title: 'Exports',
        message: 'De geschiedenis, alleen als je die zelf deelt. Er staan geen wachtwoorden in.',
      },
    },
  },
  licenses: {
    title: 'Opensource\u00ADlicenties',
    count: { one: '1 onderdeel', other: '%{count} onderdelen' },
    detailTitle: 'Licentie',
  },
};
