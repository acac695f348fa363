import { useTranslation } from "react-i18next";

import { showToast } from "@/components/common";
import { FormScreen } from "@/components/layout";

import { getPhotoFile } from "../images/photoFiles";
import { useImageQuery } from "../images/useImageQuery";
import type { Annotation } from "../photoChanges";
import { PhotoLoadingScreen } from "../PhotoLoadingScreen";
import { flattenScene } from "./AnnotationScene";
import { AnnotationToolbar } from "./AnnotationToolbar";
import { AnnotationWorkspace } from "./AnnotationWorkspace";
import { useScene } from "./useScene";
import { useShapeEditor } from "./useShapeEditor";
import type { Shape } from "../services/api";

type AnnotationEditorProps = {
  photoId: string;
  initialShapes: Shape[];
  /** Receives undefined if the shapes are unchanged. */
  onSave: (annotation: Annotation | undefined) => unknown;
  onClose: () => void;
};

export function AnnotationEditor({ photoId, initialShapes, onSave, onClose }: AnnotationEditorProps) {
  const { t } = useTranslation();
  const imageQuery = useImageQuery(getPhotoFile(photoId, "original"));
  const scene = useScene(imageQuery.currentData);
  const editor = useShapeEditor(initialShapes);
  const { isDirty } = editor.form.formState;

  if (scene === undefined) {
    return <PhotoLoadingScreen title={t("photos.annotation.title")} query={imageQuery} />;
  }
  return (
    <FormScreen
      form={editor.form}
      title={t("photos.annotation.title")}
      background="dark"
      backIcon="xmark"
      isScrollable={false}
      headerAction={{
        icon: "rotate-left",
        label: t("photos.annotation.undo"),
        disabled: !editor.canUndo,
        onPress: editor.undoChange,
      }}
      footerHeader={<AnnotationToolbar editor={editor} />}
      submitLabel={t("photos.savePhoto", { count: 1 })}
      onSubmit={async ({ shapes }) =>
        onSave(isDirty ? { shapes, flattenedImage: await flattenScene(shapes, scene) } : undefined)
      }
      onSuccess={() => {
        showToast(t("photos.saved", { count: 1 }));
        onClose();
      }}
    >
      <AnnotationWorkspace scene={scene} editor={editor} />
    </FormScreen>
  );
}
