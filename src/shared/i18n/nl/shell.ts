import type { shell as english } from '../en/shell';
import type { Translation } from '../types';

export const shell: Translation<typeof english> = {
  unknownRoute: {
    title: 'Scherm niet gevonden',
    message: 'De link die je opende, bestaat niet in Latchwire. Er is niets gewijzigd.',
    action: 'Naar controllers',
  },
  crash: {
    title: 'Er ging iets mis',
    message:
      'Latchwire kan dit scherm niet tonen. Was je wijzigingen aan het toepassen? Controleer dan het resultaat in de geschiedenis voordat je weggaat.',
  },
  unreadableData: {
    title: 'Opgeslagen gegevens zijn onleesbaar',
    message: 'Er is niets gewijzigd of gewist. Probeer het opnieuw of herstart eerst je telefoon.',
    listTitle: 'Onleesbaar',
    stillUnreadable: 'De gegevens zijn nog steeds onleesbaar',
    reset: 'Onleesbare gegevens wissen',
    resetFailed: 'Wissen is mislukt. Herstart je telefoon en probeer het opnieuw.',
    confirmTitle: 'Onleesbare gegevens wissen?',
    confirmMessage:
      'Dit kun je niet ongedaan maken. Leesbare gegevens blijven bewaard en op de controllers verandert niets.',
    confirm: 'Wissen',
  },
  stores: {
    preferences: {
      name: 'Voorkeuren',
      loss: 'Taal en weergave gaan terug naar Systeem en diagnostiek gaat aan.',
    },
    trustedHosts: {
      name: 'Vertrouwde controllers',
      loss: 'Je moet ze opnieuw vertrouwen, zonder waarschuwing als een identiteit is gewijzigd.',
    },
    defaultCredential: {
      name: 'Standaard\u00ADwachtwoord',
      loss: 'De opgeslagen gebruikersnaam en het wachtwoord worden gewist.',
    },
    profiles: {
      name: 'Locatieprofielen',
      loss: 'Onleesbare profielen worden gewist, met hun wachtwoorden.',
    },
    passwordAssignments: {
      name: 'Wachtwoord\u00ADsuggesties',
      loss: 'De app vergeet welk profielwachtwoord bij welke controller hoort.',
    },
    history: { name: 'Geschiedenis', loss: 'Onleesbare registraties worden gewist.' },
  },
};
