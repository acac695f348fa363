export { FaceCheckModal } from "./FaceCheckModal";
export { FaceEnrollment } from "./FaceEnrollment";
export { FaceMenuRow } from "./FaceMenuRow";
export { FaceSettings } from "./FaceSettings";
export { useFaceBlock } from "./useAttemptRecord";
export { type FaceTemplateState, useOwnFaceTemplate } from "./useOwnFaceTemplate";
export { usePreloadFaceModel } from "./usePreloadFaceModel";
