import { useId, useLayoutEffect } from 'react';
import type { SheetProps } from './SheetFrame';
import { useSheetHost } from './SheetHost';

/**
 * A bottom sheet that is open while it is mounted. The nearest `SheetHost` renders it, so its
 * content sees that host's contexts and cannot hold a controlled text input.
 */
export function Sheet(props: SheetProps) {
  const host = useSheetHost();
  const id = useId();

  useLayoutEffect(() => {
    host.showSheet(id, props);
  }, [host, id, props]);
  useLayoutEffect(
    () => () => {
      host.hideSheet(id);
    },
    [host, id],
  );
  return null;
}
