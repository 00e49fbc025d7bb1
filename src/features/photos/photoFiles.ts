/** JPEGs kept on the device, as base64 in and out. AsyncStorage is too small for them. */
export interface PhotoFiles {
  write: (photoId: string, base64: string) => Promise<void>;
  read: (photoId: string) => Promise<string | null>;
  /** Something that an image view can show, or null if the file is not there. */
  uriOf: (photoId: string) => Promise<string | null>;
  remove: (photoId: string) => Promise<void>;
  /** Removes what the picker and the resizer have left behind: these files, or all. */
  clearCache: (uris?: string[]) => void;
}
