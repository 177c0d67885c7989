import type { ReactNode } from "react";
import { View } from "react-native";

import { PrintPageView } from "./PrintPageView";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { fitRect, insetRect } from "../../services/geometry/rects";
import { shadows, spacing } from "../../theme/theme";
import type { PhotoAsset } from "../../types/card";
import type { Size } from "../../types/geometry";
import type { PrintPage } from "../../types/print";
import type { Scene } from "../../types/scene";
import { CardCanvas } from "../canvas/CardCanvas";
import { getRectStyle } from "../canvas/getRectStyle";
import { SafeMarginGuide } from "../canvas/SafeMarginGuide";

type PagePreviewProps = {
  page: PrintPage<Scene>;
  photo: PhotoAsset | null;
  showsSafeMargin: boolean;
  stageSize: Size;
};

export function PagePreview({
  page,
  photo,
  showsSafeMargin,
  stageSize
}: PagePreviewProps): ReactNode {
  const photoSource = usePhotoSource(photo);
  const pageRect = fitRect(page, insetRect({ ...stageSize, x: 0, y: 0 }, spacing.lg));
  return (
    <View style={[shadows.card, getRectStyle(pageRect, 1)]}>
      <PrintPageView
        page={page}
        width={pageRect.width}
        renderContent={(scene, width) => (
          <>
            <CardCanvas scene={scene} width={width} photoSource={photoSource} />
            {showsSafeMargin && <SafeMarginGuide sizeKey={scene.sizeKey} />}
          </>
        )}
      />
    </View>
  );
}
