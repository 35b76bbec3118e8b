export type PhotoSource = 'camera' | 'selfie' | 'library';

export interface Photo {
  /** For showing it, and for `photoForm`. */
  uri: string;
}

export type PhotoChoice = Photo | 'cancelled' | 'denied';
