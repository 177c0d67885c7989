import { useState, type ReactNode } from "react";

import { CardStage } from "../components/controls/CardStage";
import { Chip } from "../components/controls/Chip";
import { PendingScreen } from "../components/controls/PendingScreen";
import { Screen } from "../components/controls/Screen";
import { ThemedText } from "../components/controls/ThemedText";
import { TopBar } from "../components/controls/TopBar";
import { ExportPanel } from "../components/preview/ExportPanel";
import { ExportSheet } from "../components/preview/ExportSheet";
import { FilePager } from "../components/preview/FilePager";
import { PagePreview } from "../components/preview/PagePreview";
import { PrintLayoutSheet } from "../components/preview/PrintLayoutSheet";
import { useCardExport } from "../hooks/useCardExport";
import { useExportPreview } from "../hooks/useExportPreview";
import { useSafeMargin } from "../hooks/useSafeMargin";
import { useStoredCard } from "../hooks/useStoredCard";
import { useSwipeBack } from "../hooks/useSwipeBack";
import { useToast } from "../hooks/useToast";
import type { CardWithPhoto } from "../types/card";
import type { RouteProps } from "../types/navigation";

function LoadedPreview({
  stored,
  onBack
}: {
  stored: CardWithPhoto;
  onBack: () => void;
}): ReactNode {
  const toast = useToast();
  const safeMargin = useSafeMargin("previewSafeMargin", toast.showStorageError);
  const preview = useExportPreview(stored);
  const { request, plannedFiles, fileIndex } = preview;
  const cardExport = useCardExport(request);
  const [isChoosingLayout, setIsChoosingLayout] = useState(false);
  useSwipeBack(cardExport.state === null);

  const overlay = isChoosingLayout ? (
    <PrintLayoutSheet
      options={request.options}
      onChange={preview.updateOptions}
      onClose={() => setIsChoosingLayout(false)}
    />
  ) : (
    cardExport.state && <ExportSheet {...cardExport} options={request.options} />
  );

  return (
    <Screen overlay={overlay} toast={toast}>
      <TopBar
        onBack={onBack}
        actions={
          <Chip
            role="switch"
            label="Safe margin"
            icon="scan-outline"
            isSelected={safeMargin.isVisible}
            onPress={safeMargin.toggleVisibility}
          />
        }
      >
        <ThemedText role="heading" variant="heading" isCompact numberOfLines={1}>
          Preview
        </ThemedText>
      </TopBar>
      <CardStage
        renderCard={(stageSize) => (
          <PagePreview
            page={preview.page}
            photo={stored.photo}
            showsSafeMargin={safeMargin.isVisible}
            stageSize={stageSize}
          />
        )}
      >
        {plannedFiles.length > 1 && <FilePager {...preview} />}
        <ExportPanel
          preview={preview}
          onChooseLayout={() => setIsChoosingLayout(true)}
          onPrint={() =>
            cardExport.startExport({
              plannedFiles: plannedFiles.slice(fileIndex, fileIndex + 1),
              opensPrintDialog: true
            })
          }
          onExport={() => cardExport.startExport({ plannedFiles, opensPrintDialog: false })}
        />
      </CardStage>
    </Screen>
  );
}

export function PreviewScreen({ navigation, route }: RouteProps<"Preview">): ReactNode {
  const stored = useStoredCard(route.params.cardId);
  const goBack = (): void => navigation.goBack();
  if (stored.status !== "ready") {
    return <PendingScreen query={stored} errorTitle="Couldn’t open the preview" onBack={goBack} />;
  }
  return <LoadedPreview stored={stored.value} onBack={goBack} />;
}
