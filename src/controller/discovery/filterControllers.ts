import { stripMacSeparators } from '../network/mac';
import { toSearchText } from '../text';

interface NameAndMac {
  name: string;
  /** Normalized. */
  mac: string;
}

/** Names ignore case, accents and the kind of separator. MACs ignore case and separators. */
export function filterControllers<Controller extends NameAndMac>(
  controllers: readonly Controller[],
  query: string,
): Controller[] {
  const nameQuery = toSearchText(query);
  const macQuery = stripMacSeparators(query);
  return controllers.filter(
    ({ name, mac }) => mac.includes(macQuery) || toSearchText(name).includes(nameQuery),
  );
}
