// Each icon has its own import, because Metro would bundle the whole set from the package root.
import { AirplaneTiltIcon } from "phosphor-react-native/src/icons/AirplaneTilt"
import { AlarmIcon } from "phosphor-react-native/src/icons/Alarm"
import { AppWindowIcon } from "phosphor-react-native/src/icons/AppWindow"
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise"
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown"
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft"
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight"
import { ArrowsOutIcon } from "phosphor-react-native/src/icons/ArrowsOut"
import { ArrowsOutCardinalIcon } from "phosphor-react-native/src/icons/ArrowsOutCardinal"
import { ArrowsOutSimpleIcon } from "phosphor-react-native/src/icons/ArrowsOutSimple"
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp"
import { AtIcon } from "phosphor-react-native/src/icons/At"
import { BackspaceIcon } from "phosphor-react-native/src/icons/Backspace"
import { BankIcon } from "phosphor-react-native/src/icons/Bank"
import { BatteryChargingIcon } from "phosphor-react-native/src/icons/BatteryCharging"
import { BatteryFullIcon } from "phosphor-react-native/src/icons/BatteryFull"
import { BatteryHighIcon } from "phosphor-react-native/src/icons/BatteryHigh"
import { BatteryLowIcon } from "phosphor-react-native/src/icons/BatteryLow"
import { BatteryMediumIcon } from "phosphor-react-native/src/icons/BatteryMedium"
import { BatteryWarningIcon } from "phosphor-react-native/src/icons/BatteryWarning"
import { BellIcon } from "phosphor-react-native/src/icons/Bell"
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging"
import { BuildingsIcon } from "phosphor-react-native/src/icons/Buildings"
import { CactusIcon } from "phosphor-react-native/src/icons/Cactus"
import { CameraIcon } from "phosphor-react-native/src/icons/Camera"
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash"
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft"
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle"
import { ClockIcon } from "phosphor-react-native/src/icons/Clock"
import { ClockCountdownIcon } from "phosphor-react-native/src/icons/ClockCountdown"
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise"
import { CropIcon } from "phosphor-react-native/src/icons/Crop"
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile"
import { DeviceRotateIcon } from "phosphor-react-native/src/icons/DeviceRotate"
import { DotsNineIcon } from "phosphor-react-native/src/icons/DotsNine"
import { DotsThreeVerticalIcon } from "phosphor-react-native/src/icons/DotsThreeVertical"
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple"
import { EyeIcon } from "phosphor-react-native/src/icons/Eye"
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash"
import { FileAudioIcon } from "phosphor-react-native/src/icons/FileAudio"
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText"
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint"
import { FlashlightIcon } from "phosphor-react-native/src/icons/Flashlight"
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap"
import { HeartbeatIcon } from "phosphor-react-native/src/icons/Heartbeat"
import { ImageIcon } from "phosphor-react-native/src/icons/Image"
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken"
import { ImagesIcon } from "phosphor-react-native/src/icons/Images"
import { InfoIcon } from "phosphor-react-native/src/icons/Info"
import { KeyIcon } from "phosphor-react-native/src/icons/Key"
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple"
import { LockSimpleOpenIcon } from "phosphor-react-native/src/icons/LockSimpleOpen"
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass"
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin"
import { MinusIcon } from "phosphor-react-native/src/icons/Minus"
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars"
import { MountainsIcon } from "phosphor-react-native/src/icons/Mountains"
import { MusicNotesIcon } from "phosphor-react-native/src/icons/MusicNotes"
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette"
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt"
import { PauseIcon } from "phosphor-react-native/src/icons/Pause"
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple"
import { PersonArmsSpreadIcon } from "phosphor-react-native/src/icons/PersonArmsSpread"
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone"
import { PlayIcon } from "phosphor-react-native/src/icons/Play"
import { PlusIcon } from "phosphor-react-native/src/icons/Plus"
import { PowerIcon } from "phosphor-react-native/src/icons/Power"
import { QuestionIcon } from "phosphor-react-native/src/icons/Question"
import { RocketLaunchIcon } from "phosphor-react-native/src/icons/RocketLaunch"
import { ScribbleLoopIcon } from "phosphor-react-native/src/icons/ScribbleLoop"
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork"
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck"
import { ShieldSlashIcon } from "phosphor-react-native/src/icons/ShieldSlash"
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning"
import { ShuffleIcon } from "phosphor-react-native/src/icons/Shuffle"
import { SignatureIcon } from "phosphor-react-native/src/icons/Signature"
import { SkipBackIcon } from "phosphor-react-native/src/icons/SkipBack"
import { SkipForwardIcon } from "phosphor-react-native/src/icons/SkipForward"
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle"
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh"
import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour"
import { StackIcon } from "phosphor-react-native/src/icons/Stack"
import { SunDimIcon } from "phosphor-react-native/src/icons/SunDim"
import { TimerIcon } from "phosphor-react-native/src/icons/Timer"
import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { TrayIcon } from "phosphor-react-native/src/icons/Tray"
import { TreeEvergreenIcon } from "phosphor-react-native/src/icons/TreeEvergreen"
import { UserIcon } from "phosphor-react-native/src/icons/User"
import { UserFocusIcon } from "phosphor-react-native/src/icons/UserFocus"
import { VibrateIcon } from "phosphor-react-native/src/icons/Vibrate"
import { WarningIcon } from "phosphor-react-native/src/icons/Warning"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"
import { WavesIcon } from "phosphor-react-native/src/icons/Waves"
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash"
import { XIcon } from "phosphor-react-native/src/icons/X"
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle"

export const ICONS = {
  airplaneTilt: AirplaneTiltIcon,
  alarm: AlarmIcon,
  appWindow: AppWindowIcon,
  arrowClockwise: ArrowClockwiseIcon,
  arrowDown: ArrowDownIcon,
  arrowLeft: ArrowLeftIcon,
  arrowRight: ArrowRightIcon,
  arrowsOut: ArrowsOutIcon,
  arrowsOutCardinal: ArrowsOutCardinalIcon,
  arrowsOutSimple: ArrowsOutSimpleIcon,
  arrowUp: ArrowUpIcon,
  at: AtIcon,
  backspace: BackspaceIcon,
  bank: BankIcon,
  batteryCharging: BatteryChargingIcon,
  batteryFull: BatteryFullIcon,
  batteryHigh: BatteryHighIcon,
  batteryLow: BatteryLowIcon,
  batteryMedium: BatteryMediumIcon,
  batteryWarning: BatteryWarningIcon,
  bell: BellIcon,
  bellRinging: BellRingingIcon,
  buildings: BuildingsIcon,
  cactus: CactusIcon,
  camera: CameraIcon,
  cameraSlash: CameraSlashIcon,
  caretLeft: CaretLeftIcon,
  caretRight: CaretRightIcon,
  chatText: ChatTextIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  clock: ClockIcon,
  clockCountdown: ClockCountdownIcon,
  clockCounterClockwise: ClockCounterClockwiseIcon,
  crop: CropIcon,
  deviceMobile: DeviceMobileIcon,
  deviceRotate: DeviceRotateIcon,
  dotsNine: DotsNineIcon,
  dotsThreeVertical: DotsThreeVerticalIcon,
  envelopeSimple: EnvelopeSimpleIcon,
  eye: EyeIcon,
  eyeSlash: EyeSlashIcon,
  fileAudio: FileAudioIcon,
  fileText: FileTextIcon,
  fingerprint: FingerprintIcon,
  flashlight: FlashlightIcon,
  handTap: HandTapIcon,
  heartbeat: HeartbeatIcon,
  image: ImageIcon,
  imageBroken: ImageBrokenIcon,
  images: ImagesIcon,
  info: InfoIcon,
  key: KeyIcon,
  listBullets: ListBulletsIcon,
  lockKey: LockKeyIcon,
  lockSimple: LockSimpleIcon,
  lockSimpleOpen: LockSimpleOpenIcon,
  magnifyingGlass: MagnifyingGlassIcon,
  mapPin: MapPinIcon,
  minus: MinusIcon,
  moonStars: MoonStarsIcon,
  mountains: MountainsIcon,
  musicNotes: MusicNotesIcon,
  palette: PaletteIcon,
  paperPlaneTilt: PaperPlaneTiltIcon,
  pause: PauseIcon,
  pencilSimple: PencilSimpleIcon,
  personArmsSpread: PersonArmsSpreadIcon,
  phone: PhoneIcon,
  play: PlayIcon,
  plus: PlusIcon,
  power: PowerIcon,
  question: QuestionIcon,
  rocketLaunch: RocketLaunchIcon,
  scribbleLoop: ScribbleLoopIcon,
  shareNetwork: ShareNetworkIcon,
  shieldCheck: ShieldCheckIcon,
  shieldSlash: ShieldSlashIcon,
  shieldWarning: ShieldWarningIcon,
  shuffle: ShuffleIcon,
  signature: SignatureIcon,
  skipBack: SkipBackIcon,
  skipForward: SkipForwardIcon,
  sparkle: SparkleIcon,
  speakerHigh: SpeakerHighIcon,
  squaresFour: SquaresFourIcon,
  stack: StackIcon,
  sunDim: SunDimIcon,
  timer: TimerIcon,
  trash: TrashIcon,
  tray: TrayIcon,
  treeEvergreen: TreeEvergreenIcon,
  user: UserIcon,
  userFocus: UserFocusIcon,
  vibrate: VibrateIcon,
  warning: WarningIcon,
  warningCircle: WarningCircleIcon,
  waves: WavesIcon,
  wifiSlash: WifiSlashIcon,
  x: XIcon,
  xCircle: XCircleIcon,
}

export type IconName = keyof typeof ICONS
