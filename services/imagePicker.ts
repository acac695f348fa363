export type ImageSource = "camera" | "library";

export interface PickedImage {
  /** An unencrypted temporary file in any format. The caller passes it to `removeImage`. */
  uri: string;
  mimeType?: string;
  exif: Record<string, unknown>;
}

export const JPEG_QUALITY_PERCENT = 80;

export interface ImagePicker {
  /** Resolves with no image if the user cancels. The camera returns at most one. */
  pickImages(source: ImageSource, maxCount: number): Promise<PickedImage[]>;
  /** Returns, once, the result of a `pickImages` call during which Android killed the app. */
  recoverImages(): Promise<PickedImage[]>;
  removeImage(uri: string): void;
  /** Returns the image at a file or data `uri` as an upright base64 JPEG that is never enlarged. */
  convertToJpeg(uri: string, maxEdgePx: number, mimeType?: string): Promise<string>;
}

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
