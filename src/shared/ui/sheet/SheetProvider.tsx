import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SheetHost, SheetHostContext, type SheetRequest } from './sheetContext';
import { SheetSurface } from './SheetSurface';

/** A closed sheet keeps its entry, and so its last content, until it has left the screen. */
interface SheetEntry extends SheetRequest {
  isOpen: boolean;
}

/** Draws every `Sheet` above the navigator, and hides what is under it from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<readonly SheetEntry[]>([]);
  const [host] = useState<SheetHost>(() => ({
    showSheet: (request) =>
      setEntries((current) => {
        const shownEntry = { ...request, isOpen: true };
        return current.some(({ id }) => id === request.id)
          ? current.map((entry) => (entry.id === request.id ? shownEntry : entry))
          : [...current, shownEntry];
      }),
    closeSheet: (id) =>
      setEntries((current) =>
        current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
      ),
  }));
  const topEntry = entries.filter(({ isOpen }) => isOpen).at(-1);

  return (
    <SheetHostContext value={host}>
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.screens}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetSurface
          key={entry.id}
          {...entry}
          isTopmost={entry === topEntry}
          onExited={() => setEntries((current) => current.filter(({ id }) => id !== entry.id))}
        />
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
