import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SheetTrigger } from './SheetTrigger';

interface SheetRowProps extends Omit<ListRowProps, 'onPress'> {
  renderSheet: (closeSheet: () => void) => ReactNode;
}

export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps) {
  return (
    <SheetTrigger
      renderTrigger={(openSheet) => <ListRow {...rowProps} onPress={openSheet} />}
      renderSheet={renderSheet}
    />
  );
}
