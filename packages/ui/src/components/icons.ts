// One import an icon, because Metro does not drop the unused ones.
import Backpack from 'lucide-react-native/icons/backpack';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Table from 'lucide-react-native/icons/table';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

export const icons = {
  add: Plus,
  alert: TriangleAlert,
  back: ChevronLeft,
  calendar: Calendar,
  car: Car,
  check: Check,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  compare: Columns3,
  copy: Copy,
  crew: Users,
  dropBag: Backpack,
  edit: Pencil,
  expand: ChevronDown,
  export: Download,
  file: FileText,
  finish: Flag,
  follow: Binoculars,
  forward: ChevronRight,
  hide: EyeOff,
  info: Info,
  leave: LogOut,
  link: Link,
  live: Radio,
  lock: Lock,
  mail: Mail,

  more: Ellipsis,
  mountain: Mountain,
  night: Moon,
  note: StickyNote,
  offline: CloudOff,
  pacer: Footprints,
  print: Printer,
  rename: TextCursorInput,
  rescale: MoveHorizontal,
  retry: RefreshCw,
  search: Search,
  settings: Settings,
  share: Share2,
  show: Eye,
  start: Play,
  sunrise: Sunrise,
  sunset: Sunset,
  table: Table,
  trash: Trash,
  undo: Undo2,
  user: User,
};

export type IconName = keyof typeof icons;
