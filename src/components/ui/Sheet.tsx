import { use, useId, useLayoutEffect } from 'react';
import type { SheetProps } from './SheetFrame';
import { SheetHostContext } from './SheetHost';

/**
 * A bottom sheet that is open while it is mounted. The nearest `SheetHost` renders it, so its
 * content sees that host's contexts and cannot hold a controlled text input.
 */
export function Sheet(props: SheetProps) {
  const host = use(SheetHostContext);
  const id = useId();
  if (!host) {
    throw new Error('Sheet requires a SheetHost ancestor.');
  }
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
