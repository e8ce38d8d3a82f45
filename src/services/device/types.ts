import type { ComponentType } from 'react';
import type { Message } from '../../../brand/messages';
import type { DevicePlatform } from '../../../domain/directions';
import type { Bounds, Point } from '../../../domain/geo';

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
  /** A hint for display only: it can be wrong on both platforms. */
  canOpenUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Returns the URL that launched the app, on the first call only. */
  takeInitialUrl: () => Promise<string | null>;
  /** Returns a function that unsubscribes. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface CachedFile {
  name: string;
  uri: string;
  sizeBytes: number;
  savedAtMs: number;
}

export interface FileCache {
  listFiles: (directoryName: string) => Promise<CachedFile[]>;
  /** A failed download may leave a partial file. */
  downloadFile: (directoryName: string, fileName: string, url: string) => Promise<CachedFile>;
  deleteFile: (directoryName: string, fileName: string) => Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface MapMarker {
  id: string;
  label: string;
  point: Point;
}

export interface MapViewProps {
  /** The camera fits these bounds whenever the object changes. */
  bounds: Bounds;
  /** The heights that overlays cover. */
  insets: { top: number; bottom: number };
  markers: MapMarker[];
  selectedId: string | null;
  onMarkerPress?: (id: string) => void;
  onMapPress: (point: Point) => void;
}

/** Open while mounted. Values are YYYY-MM-DD in date mode and HH:mm in time mode. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  initialValue: string;
  minimumDay?: string;
  maximumDay?: string;
  onConfirm: (value: string) => void;
  /** Called on both confirmation and cancellation. */
  onClose: () => void;
}

/** Everything that differs between a phone and its stand-ins. The entry point supplies it. */
export interface DeviceServices {
  apiUrl: string;
  platform: DevicePlatform;
  links: LinkService;
  /** Resolves to false on dismissal, which only iOS reports. */
  openShareSheet: (message: Message) => Promise<boolean>;
  secureStore: KeyValueStorage;
  fileCache: FileCache;
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  reportError: (error: Error) => void;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
