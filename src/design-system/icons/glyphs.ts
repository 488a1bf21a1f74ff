import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import Bot from 'lucide-react-native/icons/bot';
import Boxes from 'lucide-react-native/icons/boxes';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Euro from 'lucide-react-native/icons/euro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

// One by one: importing from the package's root would bundle every icon it has.
export const GLYPHS = {
  add: Plus,
  automation: Bot,
  back: ArrowLeft,
  bell: Bell,
  calculator: Calculator,
  calendar: Calendar,
  camera: Camera,
  cameraOff: CameraOff,
  chart: ChartLine,
  clock: Clock,
  close: X,
  copy: Copy,
  delete: Trash2,
  devices: Smartphone,
  document: FileText,
  done: CircleCheck,
  error: CircleAlert,
  external: ExternalLink,
  forward: ChevronRight,
  globe: Globe,
  hide: EyeOff,
  info: Info,
  link: Link,
  lock: Lock,
  mail: Mail,
  more: Ellipsis,
  newSeller: UserPlus,
  offline: WifiOff,
  photos: Images,
  priceDrop: TrendingDown,
  product: Package,
  profit: TrendingUp,
  purchases: ShoppingBag,
  reimbursement: HandCoins,
  returned: Undo2,
  revenue: Euro,
  scan: ScanBarcode,
  search: Search,
  show: Eye,
  signOut: LogOut,
  store: Store,
  subscription: Crown,
  subtract: Minus,
  sync: RefreshCw,
  torch: Flashlight,
  torchOff: FlashlightOff,
  unchosen: Circle,
  units: Boxes,
  user: User,
  warning: TriangleAlert,
};
