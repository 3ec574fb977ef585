import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import Timer from 'lucide-react-native/icons/timer';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ActivityKind, OrderStatus } from '../../../http/generated';

export const STATUS_ICONS: Record<OrderStatus, LucideIcon> = {
  open: Plus,
  in_repair: Wrench,
  awaiting_part: Hourglass,
  ready: CircleCheck,
  delivered: PackageCheck,
  cancelled: CircleX,
};

export const ACTIVITY_ICONS: Record<ActivityKind, LucideIcon> = {
  created: Plus,
  edited: Pencil,
  status_changed: Wrench,
  item_added: Package,
  item_changed: Package,
  item_removed: Package,
  report_saved: FileText,
  report_locked: Lock,
  photo_added: Camera,
  photo_changed: Camera,
  photo_removed: Camera,
  time_logged: Timer,
  time_changed: Timer,
  time_removed: Timer,
  visit_booked: MapPin,
  visit_finished: MapPin,
  quote_applied: FileText,
  deposit_taken: Banknote,
  signed: Signature,
};
