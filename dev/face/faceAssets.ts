import type { Person } from "@/dev/face/portraits";
import type { RasterImage } from "@/services/face/image";
import type { FaceModel } from "@/services/face/model";

/** The model and the portraits, which Node and the browser load differently. */
export interface FaceAssets {
  model: FaceModel;
  getPortraitUri(person: Person): string;
  decodeImage(uri: string): Promise<RasterImage>;
}
