export type PhotoSource = 'camera' | 'library';

/** The limit for a photo's longer side. */
export const MAX_PHOTO_SIZE_PX = 1600;

export type PhotoPickResult =
  /** `uri` is a temporary file: an upright JPEG within `MAX_PHOTO_SIZE_PX`, without location data. */
  | { status: 'picked'; uri: string }
  | { status: 'canceled' }
  /** When `canAskAgain` is false, only the system's settings can grant the permission. */
  | { status: 'denied'; canAskAgain: boolean };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
