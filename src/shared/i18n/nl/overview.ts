import type { overview as english } from '../en/overview';
import type { Translation } from '../types';

export const overview: Translation<typeof english> = {
  status: {
    connected: 'Verbonden',
    applying: 'Bezig',
    lost: 'Niet verbonden',
    expired: 'Uitgelogd',
  },
  disconnect: 'Verbreken',
  editsKept: 'Wijzigingen die je nog niet hebt toegepast blijven 30 minuten bewaard.',
  readFailed: {
    title: 'Instellingen uitlezen is mislukt',
    message: 'Op de controller is niets gewijzigd.',
  },
  tiles: {
    editCount: { one: '1 gewijzigd', other: '%{count} gewijzigd' },
    errorCount: { one: '1 fout', other: '%{count} fouten' },
    tlsOn: 'Poort %{port} · TLS aan',
    tlsOff: 'Poort %{port} · TLS uit',
    timeServerCount: { one: '1 tijdserver', other: '%{count} tijdservers' },
    sshOn: 'SSH aan',
    sshOff: 'SSH uit',
    password: 'Met wachtwoord',
  },
  details: {
    title: 'Details',
    controllerTime: 'Tijd controller',
    phoneTime: 'Tijd telefoon',
    drift: 'Afwijking',
    copyHint: 'Houd een adres ingedrukt om het te kopiëren.',
  },
  clock: {
    behind: '%{duration} achter',
    ahead: '%{duration} voor',
    inSync: 'Loopt gelijk',
    driftTitle: 'Klok loopt %{drift}',
    controllerTime: 'Controller %{time}',
    phoneTime: 'Telefoon %{time}',
    set: 'Gelijkzetten met telefoon',
    setting: 'Klok wordt gelijkgezet',
    wasSet: 'Klok is gelijkgezet',
    readFailed: {
      title: 'Klok uitlezen is mislukt',
      message:
        'De tijd van de controller klopt mogelijk niet. Zet de klok voor de zekerheid gelijk.',
    },
    setFailed: {
      title: 'Klok gelijkzetten is mislukt',
      message:
        'De controller heeft de tijd van de telefoon niet bevestigd. De andere instellingen zijn niet gewijzigd. Probeer het opnieuw.',
    },
  },
  lost: {
    title: 'Verbinding verbroken',
    message: 'Controleer de kabel en de led van de controller.',
    reconnect: 'Opnieuw verbinden',
    reconnecting: 'Bezig met verbinden',
  },
  expired: {
    title: 'Sessie beëindigd',
    message: 'De app logt uit na 3 minuten op de achtergrond.',
  },
  discard: {
    action: 'Wijzigingen weggooien',
    title: { one: '1 wijziging weggooien?', other: '%{count} wijzigingen weggooien?' },
    message: 'Wat je hebt ingevuld, gaat verloren. Op de controller verandert niets.',
    confirm: 'Weggooien',
  },
  disconnectWithEdits: {
    title: 'Verbreken zonder toe te passen?',
    message: {
      one: '1 wijziging is nog niet toegepast en gaat verloren.',
      other: '%{count} wijzigingen zijn nog niet toegepast en gaan verloren.',
    },
    confirm: 'Weggooien en verbreken',
  },
};
