import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@theme/layout';
import { SheetFrame, type SheetProps } from './SheetFrame';

interface SheetHostHandle {
  showSheet: (id: string, props: SheetProps) => void;
  hideSheet: (id: string) => void;
  /** Asks the owner of each open sheet to close it. */
  closeSheets: () => void;
}

interface SheetEntry {
  id: string;
  props: SheetProps;
  /** False during the exit animation. */
  isOpen: boolean;
}

const SheetHostContext = createContext<SheetHostHandle | null>(null);

export function useSheetHost(): SheetHostHandle {
  const host = use(SheetHostContext);
  if (!host) {
    throw new Error('useSheetHost requires a SheetHost ancestor.');
  }
  return host;
}

interface SheetHostProps {
  children: ReactNode;
}

/**
 * Renders sheets above `children` in the same view tree. Unlike a native modal, such a sheet is
 * covered by the app lock, and can open while another one closes.
 */
export function SheetHost({ children }: SheetHostProps) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const handle = useMemo<SheetHostHandle>(() => {
    const closeHandlers = new Map<string, () => void>();
    return {
      closeSheets() {
        closeHandlers.forEach((closeSheet) => {
          closeSheet();
        });
      },
      showSheet(id, props) {
        closeHandlers.set(id, props.onClose);
        const shownEntry = { id, props, isOpen: true };
        setEntries((current) =>
          current.some((entry) => entry.id === id)
            ? current.map((entry) => (entry.id === id ? shownEntry : entry))
            : [...current, shownEntry],
        );
      },
      hideSheet(id) {
        closeHandlers.delete(id);
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        );
      },
    };
  }, []);
  const topEntry = entries.findLast(({ isOpen }) => isOpen);

  return (
    <SheetHostContext value={handle}>
      <View style={layout.fill} aria-hidden={topEntry !== undefined} collapsable={false}>
        {children}
      </View>
      {entries.map(({ id, props, isOpen }) => (
        <SheetFrame
          key={id}
          {...props}
          isOpen={isOpen}
          isOnTop={id === topEntry?.id}
          onExited={() => {
            setEntries((current) => current.filter((entry) => entry.id !== id));
          }}
        />
      ))}
    </SheetHostContext>
  );
}
