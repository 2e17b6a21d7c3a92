import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatabaseDriver } from './database';
import type { DatePicker } from './datePicker';
import type { DeviceInfo } from './device';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Position } from './position';
import type { Printer } from './printer';
import type { Random } from './random';
import type { Scanner } from './scanner';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { Transport } from './transport';

/** The services that storage and sync need. None of them involves React. */
export interface CoreAdapters {
  transport: Transport;
  databases: DatabaseDriver;
  /** For tokens and database keys. Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  files: Files;
  network: Network;
  lifecycle: Lifecycle;
  clock: Clock;
  random: Random;
  device: DeviceInfo;
}

/** Everything that the app takes from the device. An entry point creates one instance. */
export interface PlatformAdapters extends CoreAdapters {
  scanner: Scanner;
  haptics: Haptics;
  photos: Photos;
  documentPicker: DocumentPicker;
  printer: Printer;
  sharing: Sharing;
  clipboard: Clipboard;
  links: Links;
  position: Position;
  DatePicker: DatePicker;
  appleSignIn: AppleSignIn;
  billing: Billing;
}
