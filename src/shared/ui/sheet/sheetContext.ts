import { createContext, type ReactNode } from 'react';

export interface SheetRequest {
  id: string;
  title: string;
  content: ReactNode;
  pinnedFooter: ReactNode;
  onDismiss: () => void;
}

export interface SheetHost {
  /** Opens the sheet, or updates it when its `id` is already open. */
  showSheet: (request: SheetRequest) => void;
  closeSheet: (id: string) => void;
}

export const SheetHostContext = createContext<SheetHost | null>(null);

export const IsInSheetContext = createContext(false);
