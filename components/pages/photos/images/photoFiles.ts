import { downloadFile } from "@/services/api/fileTransfers";
import { toJpegDataUri } from "@/services/imagePicker";
import type { AppThunk } from "@/services/redux/store";
import { requireUserId, selectIsSignedInAs } from "@/services/session/sessionSlice";
import type { EncryptedDirectory } from "@/services/storage/encryptedFiles";

import type { Photo } from "../services/api";

const THUMBNAIL_EDGE_PX = 480;

type Variant = "original" | "annotated" | "thumbnail";
type PhotoImages = Pick<Photo, "id" | "annotationId" | "shapes" | "originalUri" | "annotatedUri">;

/** An image that is read from the phone's encrypted files by `name`, or else downloaded from `url`. */
export interface PhotoFile {
  name: string;
  url: string;
}

/** `versionId` is the id of the annotation, or of the photo if it has none, so that a name's content never changes. */
export function getFileName(versionId: string, variant: Variant): string {
  return `${versionId}.${variant}`;
}

export function getImageUrl(photoId: string, variant: Variant): string {
  return `/photos/${photoId}/${variant}`;
}

export function getPhotoFile(photoId: string, variant: Variant, annotationId: string | null = null): PhotoFile {
  return { name: getFileName(annotationId ?? photoId, variant), url: getImageUrl(photoId, variant) };
}

/** Returns null while the file is only on another phone, as do the next two functions. */
export function getOriginalFile({ id, originalUri }: PhotoImages): PhotoFile | null {
  return originalUri === null ? null : getPhotoFile(id, "original");
}

export function getDisplayFile(photo: PhotoImages): PhotoFile | null {
  return photo.annotatedUri === null ? getOriginalFile(photo) : getPhotoFile(photo.id, "annotated", photo.annotationId);
}

export function getThumbnailFile(photo: PhotoImages): PhotoFile | null {
  const isAnnotationPending = photo.shapes.length > 0 && photo.annotatedUri === null;
  return getDisplayFile(photo) && getPhotoFile(photo.id, "thumbnail", isAnnotationPending ? null : photo.annotationId);
}

export function getDurableFiles(): AppThunk<EncryptedDirectory> {
  return (_dispatch, getState, { encryptedStorage }) => encryptedStorage.getDurableFiles(requireUserId(getState()));
}

export function writeImageFile(versionId: string, variant: Variant, base64: string): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(getDurableFiles()).writeFile(getFileName(versionId, variant), base64);
}

export function writeThumbnailFile(versionId: string, imageBase64: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { imagePicker }) => {
    const thumbnail = await imagePicker.convertToJpeg(toJpegDataUri(imageBase64), THUMBNAIL_EDGE_PX);
    await dispatch(writeImageFile(versionId, "thumbnail", thumbnail));
  };
}

function readPhotoFile<Content>(
  { name, url }: PhotoFile,
  readContent: (directory: EncryptedDirectory) => Promise<Content | undefined>,
  signal?: AbortSignal,
): AppThunk<Promise<Content>> {
  return async (dispatch, getState, { encryptedStorage }) => {
    const userId = requireUserId(getState());
    const cachedFiles = encryptedStorage.getCachedFiles(userId);
    const storedContent =
      (await readContent(encryptedStorage.getDurableFiles(userId))) ?? (await readContent(cachedFiles));
    if (storedContent !== undefined) {
      return storedContent;
    }

    const bytes = await dispatch(downloadFile(url, { signal }));
    // Sign-out empties the cache, so nothing is added after it.
    if (selectIsSignedInAs(getState(), userId)) {
      await cachedFiles.writeFile(name, bytes);
    }
    const content = await readContent(cachedFiles);
    if (content === undefined) {
      throw new Error(`The downloaded file name=${name} is not in the cache`);
    }
    return content;
  };
}

export function readPhotoBase64(file: PhotoFile, signal?: AbortSignal): AppThunk<Promise<string>> {
  return readPhotoFile(file, (directory) => directory.readBase64(file.name), signal);
}

export function sharePhotoFile(file: PhotoFile, fileName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    const bytes = await dispatch(readPhotoFile(file, (directory) => directory.readBytes(file.name)));
    await sharing.shareFile({ bytes, fileName, mimeType: "image/jpeg" });
  };
}
