export { NoProjectScreen } from "./NoProjectScreen";
export { RecordCard } from "./RecordCard";
export { useCloseEditor } from "./useCloseEditor";
export { usePdfSharing } from "./usePdfSharing";
