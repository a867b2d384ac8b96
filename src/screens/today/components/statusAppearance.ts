import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ProtectionStatus } from '@domain/protectionStatus';
import type { Tone } from '@theme/colors';

export const statusAppearance: Record<ProtectionStatus['level'], { icon: LucideIcon; tone: Tone }> =
  {
    protected: { icon: ShieldCheck, tone: 'primary' },
    actionDue: { icon: Clock, tone: 'info' },
    late: { icon: TriangleAlert, tone: 'warning' },
    reduced: { icon: ShieldAlert, tone: 'danger' },
  };
