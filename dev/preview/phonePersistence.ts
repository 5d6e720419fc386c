import type { SimulatedPhone } from '../simulator/simulatedPhone';

function persistMap<Value>(storageKey: string, map: Map<string, Value>): void {
  const entries = JSON.parse(localStorage.getItem(storageKey) ?? '[]') as [string, Value][];
  entries.forEach(([key, value]) => map.set(key, value));

  const saveEntries = (): void => localStorage.setItem(storageKey, JSON.stringify([...map]));
  window.addEventListener('pagehide', saveEntries);
  document.addEventListener('visibilitychange', saveEntries);
}

/** Keeps the simulated phone's storage and keystore across reloads, unencrypted. */
export function persistPhone(phone: SimulatedPhone): void {
  persistMap('simulatedStorage', phone.storedValues);
  persistMap('simulatedKeystore', phone.secrets);
}
