import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChips } from "@/components/common";
import { ProjectFilterScreen, SyncBanner } from "@/components/layout";
import { useActiveProjects } from "@/services/useProjects";

import { CameraDeniedSheet } from "./capture/CameraDeniedSheet";
import { CaptureButtons } from "./capture/CaptureButtons";
import { UnsavedPhotosNotice } from "./capture/UnsavedPhotosNotice";
import { usePhotoCapture } from "./capture/usePhotoCapture";
import { CATEGORIES } from "./categories";
import { PhotoGrid } from "./grid/PhotoGrid";
import type { PhotoCategory } from "./services/api";

export function PhotoGallery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [projectId, setProjectId] = useState<string>();
  const [category, setCategory] = useState<PhotoCategory | null>(null);
  const openDrafts = (photoIds: string[]) => navigation.navigate("NewPhoto", { photoIds, projectId });
  const capture = usePhotoCapture(openDrafts);
  const hasProjects = useActiveProjects().length > 0;

  return (
    <ProjectFilterScreen
      title={t("photos.title")}
      projectId={projectId}
      onProjectChange={setProjectId}
      banner={<SyncBanner />}
      isScrollable={false}
      floatingAction={
        hasProjects && <CaptureButtons isCapturing={capture.isCapturing} onCapture={capture.startCapture} />
      }
    >
      <UnsavedPhotosNotice isHidden={capture.isCapturing} onOpen={openDrafts} />
      <FilterChips<PhotoCategory | null>
        options={[
          { value: null, label: t("photos.allCategories") },
          ...CATEGORIES.map((value) => ({ value, label: t(`photos.categories.${value}`) })),
        ]}
        value={category}
        onChange={setCategory}
      />
      <PhotoGrid
        filter={{ projectId, category: category ?? undefined }}
        emptyState={{
          icon: "camera",
          title: t(hasProjects ? "photos.empty.title" : "photos.noMatches"),
          message: t(hasProjects ? "photos.empty.message" : "photos.empty.noProjects"),
        }}
      />
      <CameraDeniedSheet capture={capture} />
    </ProjectFilterScreen>
  );
}
