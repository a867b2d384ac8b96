import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Unlink from 'lucide-react-native/icons/unlink';
import type { PatchEvent } from '@domain/schemas';

export const eventIcons: Record<PatchEvent['type'], LucideIcon> = {
  apply: SquarePlus,
  change: RefreshCw,
  remove: SquareMinus,
  replace: SquarePlus,
  detach: Unlink,
};
