import type { review as english } from '../en/review';
import type { Translation } from '../types';

export const review: Translation<typeof english> = {
  title: 'Nakijken en toepassen',
  apply: 'Schrijven en activeren',
  change: 'van %{oldValue} naar %{newValue}',
  passwordReplaced: 'Wordt vervangen',
  blockedByErrors: {
    one: 'Tik op de fout en los die eerst op.',
    other: 'Los eerst de %{count} fouten op. Tik op een fout om die te openen.',
  },
  blockedByConnection: 'Maak eerst verbinding met de controller.',
  addressChange: {
    title: 'Het adres verandert',
    static: 'De verbinding valt even weg. Daarna verbindt de app opnieuw op %{host}.',
    dhcp: 'De verbinding valt even weg. Daarna zoekt de app de controller op zijn MAC-adres.',
  },
  returned: {
    conflictTitle: 'Intussen gewijzigd op de controller',
    conflictMessage:
      '%{fields}. Bij deze poging is niets geschreven. Kijk je wijzigingen na en pas ze opnieuw toe.',
    newIssueTitle: 'Kijk je wijzigingen opnieuw na',
    newIssueMessage:
      'De laatste controle vond een nieuwe fout of waarschuwing. Bij deze poging is niets geschreven.',
  },
  confirmWarnings: {
    title: {
      one: 'Toepassen ondanks deze waarschuwing?',
      other: 'Toepassen ondanks %{count} waarschu\u00ADwingen?',
    },
    confirm: 'Toch toepassen',
  },
  empty: {
    title: 'Niets om toe te passen',
    message: 'De controller heeft deze instellingen al.',
  },
};
