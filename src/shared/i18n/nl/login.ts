import type { login as english } from '../en/login';
import type { Translation } from '../types';

export const login: Translation<typeof english> = {
  title: 'Inloggen',
  username: 'Gebruikersnaam',
  password: 'Wachtwoord',
  submit: 'Inloggen',
  pausedFor: 'Inloggen kan over %{count} s',
  retryIn: 'Opnieuw over %{count} s',
  connecting: 'Verbinding maken',
  usernameRequired: 'Vul de gebruikersnaam in',
  passwordRequired: 'Vul het wachtwoord in',
  wrongPassword: 'Gebruikersnaam of wachtwoord klopt niet. Probeer het opnieuw.',
  wrongStoredPassword:
    'De controller weigert deze gegevens. Controleer de gebruikersnaam, of zet de schakelaar uit en typ het wachtwoord.',
  useDefaultPassword: 'Standaard\u00ADwachtwoord gebruiken',
  useProfilePassword: 'Wachtwoord van ‘%{name}’ gebruiken',
  unlockPrompt: 'Ontgrendel het opgeslagen wachtwoord voor %{name}',
  unlockHint: 'Bij het inloggen vraagt je telefoon om het te ontgrendelen.',
  invalidatedHint: 'Sla het gewiste wachtwoord opnieuw op in Instellingen.',
  storeHint: 'In Instellingen kun je een standaardwachtwoord opslaan.',
  fingerprint: 'SHA-256-vingerafdruk · %{keyType}',
  firstContact: {
    title: 'Deze controller vertrouwen?',
    message:
      'Dit is je eerste verbinding met %{name}. Je wachtwoord wordt pas verstuurd als je de controller vertrouwt.',
    trust: 'Vertrouwen',
  },
  keyChanged: {
    title: 'Identiteit is gewijzigd',
    message:
      'Na een fabrieksreset is dat normaal. Anders is dit mogelijk niet de echte %{name}. Er is geen wachtwoord verstuurd.',
    trustedKey: 'Vertrouwd op %{date}',
    presentedKey: 'Nu aangeboden',
    disconnect: 'Verbinding verbreken',
    replace: 'Vervangen en doorgaan',
  },
  replaceKey: {
    title: 'Vertrouwde sleutel vervangen?',
    message:
      'Ga alleen door als je weet waarom de sleutel van %{name} is gewijzigd. De oude sleutel wordt gewist en je wachtwoord gaat naar het apparaat met deze sleutel.',
    confirm: 'Sleutel vervangen',
  },
  failure: {
    noAnswer: {
      title: 'Geen antwoord',
      message:
        'Op %{address} antwoordt niets. Controleer het adres, de kabel en of de led continu groen brandt. Probeer het dan opnieuw.',
    },
    otherSubnet: {
      title: 'Geen antwoord uit ander subnet',
      message:
        'De controller lijkt in %{controllerSubnet} te zitten en je telefoon zit in %{phoneSubnet}. Sluit aan op het netwerk van de controller of geef je telefoon daar een adres.',
    },
    disconnected: {
      title: 'Geen bekabeld netwerk',
      message:
        'De controller is niet bereikbaar. Sluit de adapter en de kabel aan en probeer het opnieuw.',
    },
    waitingForAddress: {
      title: 'Je telefoon heeft nog geen adres',
      message:
        'De kabel is aangesloten. Wacht tot het netwerk een adres geeft en probeer het opnieuw.',
    },
    refused: {
      title: 'Verbinding geweigerd',
      message:
        'Op %{address} zit een apparaat, maar de poort is dicht. Mogelijk start het nog op of staat SSH uit. Controleer de poort en probeer het opnieuw.',
    },
    blockedByVpn: {
      title: 'Een VPN blokkeert de kabel',
      message:
        'De controller is niet bereikt. Zet de VPN op je telefoon uit en probeer het opnieuw.',
    },
    busy: {
      title: 'Het apparaat is bezet',
      message: 'Het weigert even nieuwe verbindingen. Wacht 20 seconden en probeer het opnieuw.',
    },
    notController: {
      title: 'Geen deurcontroller',
      message:
        'Het apparaat op %{address} meldt zich niet als controller, dus er is geen wachtwoord verstuurd. Controleer het adres en de poort.',
    },
    unsupportedModel: {
      title: 'Model niet ondersteund',
      message: 'Gebruik voor dit model de configuratietool op de pc',
    },
    otherDevice: {
      title: 'Een andere controller antwoordt',
      message:
        'De controller op %{address} heeft een ander MAC-adres en is niet gewijzigd. Ga terug naar de lijst en kies de jouwe opnieuw.',
    },
    hostKeyMismatch: {
      title: 'Identiteit gewijzigd tijdens het verbinden',
      message:
        'Het apparaat bood een sleutel aan die je niet vertrouwt, dus er is geen wachtwoord verstuurd. Log opnieuw in om de vingerafdrukken te vergelijken.',
    },
    noCommonAlgorithm: {
      title: 'Geen veilige verbinding mogelijk',
      message:
        'De controller biedt geen versleuteling die Latchwire ondersteunt, dus er is geen wachtwoord verstuurd. Gebruik de configuratietool op de pc.',
    },
    protocolError: {
      title: 'Onverwacht antwoord',
      message:
        'Latchwire kon het antwoord van de controller niet lezen en heeft niets gewijzigd. Probeer het opnieuw of herstart eerst de controller.',
    },
    authenticationFailed: {
      title: 'Gebruikersnaam of wachtwoord klopt niet',
      message: 'De controller weigert deze gegevens. Log opnieuw in met het huidige wachtwoord.',
    },
    paused: {
      title: 'Inloggen gepauzeerd',
      message: 'Na drie mislukte pogingen moet je bij deze controller 30 seconden wachten.',
    },
    unlockCanceled: {
      title: 'Wachtwoord niet ontgrendeld',
      message:
        'Er is niets verstuurd. Log opnieuw in om het te ontgrendelen, of zet de schakelaar uit en typ het.',
    },
    noScreenLock: {
      title: 'Geen scherm\u00ADvergrendeling',
      message:
        'Die is nodig voor een opgeslagen wachtwoord. Stel er een in, of zet de schakelaar uit en typ het wachtwoord.',
    },
    passwordInvalidated: {
      title: 'Opgeslagen wachtwoord is gewist',
      message:
        'Dat doet je telefoon als de vingerafdrukken of gezichtsgegevens wijzigen. Typ het wachtwoord om in te loggen.',
    },
    passwordUnreadable: {
      title: 'Opgeslagen wachtwoord is niet te lezen',
      message:
        'Er is niets verstuurd. Probeer het opnieuw, of zet de schakelaar uit en typ het wachtwoord.',
    },
    trustNotSaved: {
      title: 'Sleutel opslaan is mislukt',
      message:
        'Er is geen wachtwoord verstuurd. Maak opslagruimte vrij op je telefoon en log opnieuw in.',
    },
  },
};
