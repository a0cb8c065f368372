// Each icon is imported alone: the whole set is several megabytes.
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowLineLeftIcon } from 'phosphor-react-native/src/icons/ArrowLineLeft';
import { ArrowLineRightIcon } from 'phosphor-react-native/src/icons/ArrowLineRight';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ArrowsMergeIcon } from 'phosphor-react-native/src/icons/ArrowsMerge';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EarIcon } from 'phosphor-react-native/src/icons/Ear';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HandArrowUpIcon } from 'phosphor-react-native/src/icons/HandArrowUp';
import { HardDriveIcon } from 'phosphor-react-native/src/icons/HardDrive';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SimCardIcon } from 'phosphor-react-native/src/icons/SimCard';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerLowIcon } from 'phosphor-react-native/src/icons/SpeakerLow';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { ThumbsDownIcon } from 'phosphor-react-native/src/icons/ThumbsDown';
import { ThumbsUpIcon } from 'phosphor-react-native/src/icons/ThumbsUp';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UserSoundIcon } from 'phosphor-react-native/src/icons/UserSound';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import { XIcon } from 'phosphor-react-native/src/icons/X';

export const ICONS = {
  add: PlusIcon,
  admin: ShieldStarIcon,
  approve: ThumbsUpIcon,
  archive: ArchiveIcon,
  attach: PaperclipIcon,
  back: ArrowLeftIcon,
  backTranslation: ArrowsLeftRightIcon,
  book: BookOpenTextIcon,
  buildings: BuildingsIcon,
  card: SimCardIcon,
  carry: SwapIcon,
  check: CheckIcon,
  checks: ListChecksIcon,
  close: XIcon,
  community: UsersThreeIcon,
  consultant: GraduationCapIcon,
  coordinator: CompassIcon,
  copy: CopyIcon,
  cut: ScissorsIcon,
  done: CheckCircleIcon,
  down: CaretDownIcon,
  download: CloudArrowDownIcon,
  edit: PencilSimpleIcon,
  email: EnvelopeSimpleIcon,
  export: ExportIcon,
  file: FileTextIcon,
  final: SealCheckIcon,
  flag: FlagIcon,
  folder: FolderOpenIcon,
  forward: CaretRightIcon,
  guide: LightbulbIcon,
  handOver: HandArrowUpIcon,
  handsFree: UserSoundIcon,
  home: HouseIcon,
  info: InfoIcon,
  invite: UserPlusIcon,
  join: LinkSimpleIcon,
  keep: StarIcon,
  language: TranslateIcon,
  listen: HeadphonesIcon,
  lock: LockSimpleIcon,
  loud: SpeakerHighIcon,
  markEnd: ArrowLineRightIcon,
  markStart: ArrowLineLeftIcon,
  merge: ArrowsMergeIcon,
  microphoneOff: MicrophoneSlashIcon,
  next: ArrowRightIcon,
  no: ThumbsDownIcon,
  offline: CloudSlashIcon,
  package: PackageIcon,
  pause: PauseIcon,
  peer: EarIcon,
  pending: CloudArrowUpIcon,
  person: UserIcon,
  phone: DeviceMobileIcon,
  pin: PushPinIcon,
  place: MapPinIcon,
  play: PlayIcon,
  print: PrinterIcon,
  progress: ChartBarIcon,
  qr: QrCodeIcon,
  question: QuestionIcon,
  quiet: SpeakerLowIcon,
  record: MicrophoneIcon,
  reply: ChatCircleDotsIcon,
  returned: ArrowUUpLeftIcon,
  rewind: ArrowCounterClockwiseIcon,
  save: DownloadSimpleIcon,
  send: PaperPlaneRightIcon,
  settings: GearSixIcon,
  share: ShareNetworkIcon,
  signOut: SignOutIcon,
  silent: SpeakerSlashIcon,
  skip: SkipForwardIcon,
  steps: PathIcon,
  stop: StopIcon,
  storage: HardDriveIcon,
  switch: UserSwitchIcon,
  sync: ArrowsClockwiseIcon,
  synced: CloudCheckIcon,
  table: TableIcon,
  term: KeyIcon,
  time: ClockIcon,
  trash: TrashIcon,
  type: KeyboardIcon,
  up: CaretUpIcon,
  verses: ListNumbersIcon,
  warning: WarningIcon,
  waveform: WaveformIcon,
  wifi: WifiHighIcon,
};

export type IconName = keyof typeof ICONS;

/** Strokes, whose solid form is a box around them. */
export const STROKE_ICONS: IconName[] = [
  'verses',
  'export',
  'steps',
  'attach',
  'merge',
  'save',
  'add',
  'back',
  'backTranslation',
  'check',
  'checks',
  'close',
  'down',
  'forward',
  'join',
  'language',
  'next',
  'returned',
  'rewind',
  'sync',
  'up',
  'waveform',
  'wifi',
];
