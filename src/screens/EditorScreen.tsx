import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { CardStage } from "../components/controls/CardStage";
import { PendingScreen } from "../components/controls/PendingScreen";
import { ProgressSheet } from "../components/controls/ProgressSheet";
import { Screen } from "../components/controls/Screen";
import { EditorCanvas } from "../components/editor/canvas/EditorCanvas";
import { EditorNotice } from "../components/editor/EditorNotice";
import { EditorToolPanel } from "../components/editor/EditorToolPanel";
import { EditorTopBar } from "../components/editor/EditorTopBar";
import { DecorPanel } from "../components/editor/panels/DecorPanel";
import { EventPanel } from "../components/editor/panels/EventPanel";
import { PhotoPanel } from "../components/editor/panels/PhotoPanel";
import { SizePanel } from "../components/editor/panels/SizePanel";
import { StylePanel } from "../components/editor/panels/StylePanel";
import { TextPanel } from "../components/editor/panels/TextPanel";
import { EditorSheet } from "../components/editor/sheets/EditorSheet";
import { UnsavedChangesSheet } from "../components/editor/sheets/UnsavedChangesSheet";
import { useCardPhoto } from "../hooks/useCardPhoto";
import { useEditorFocus } from "../hooks/useEditorFocus";
import { useEditorScene } from "../hooks/useEditorScene";
import { useEditSession } from "../hooks/useEditSession";
import { useSafeMargin } from "../hooks/useSafeMargin";
import { useSaveOnLeave } from "../hooks/useSaveOnLeave";
import { useStickerActions } from "../hooks/useStickerActions";
import { useStoredCard } from "../hooks/useStoredCard";
import { useToast } from "../hooks/useToast";
import type { CardWithPhoto } from "../types/card";
import type { EditorSheetName } from "../types/editor";
import type { RouteProps } from "../types/navigation";

type LoadedEditorProps = { stored: CardWithPhoto; onBack: () => void; onPreview: () => void };

function LoadedEditor({ stored, onBack, onPreview }: LoadedEditorProps): ReactNode {
  const toast = useToast();
  const editor = useEditSession(stored.card);
  const focus = useEditorFocus();
  const cardPhoto = useCardPhoto(editor, stored.photo, toast);
  const { scene, overflow } = useEditorScene(editor.card, cardPhoto.photo);
  const stickerActions = useStickerActions(editor, scene, toast, focus.highlightSticker);
  const safeMargin = useSafeMargin("editorSafeMargin", toast.showStorageError);
  const blockedLeave = useSaveOnLeave(editor.flushAutosave);
  const [sheetName, setSheetName] = useState<EditorSheetName | null>(null);

  function openSheet(name: EditorSheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  // Preview reads the stored card, so it opens only after a successful save.
  async function openPreview(): Promise<void> {
    Keyboard.dismiss();
    if (await editor.flushAutosave()) {
      onPreview();
    }
  }

  function renderOverlay(): ReactNode {
    // Leaving or previewing during an import would miss the photo.
    if (cardPhoto.isImporting) {
      return <ProgressSheet title="Adding your photo" />;
    }
    if (blockedLeave) {
      return <UnsavedChangesSheet {...blockedLeave} />;
    }
    return (
      sheetName && (
        <EditorSheet name={sheetName} editor={editor} onClose={() => setSheetName(null)} />
      )
    );
  }

  return (
    <Screen overlay={renderOverlay()} toast={toast}>
      <EditorTopBar
        editor={editor}
        onBack={onBack}
        onRename={() => openSheet("rename")}
        onPreview={() => void openPreview()}
      />
      <CardStage
        renderCard={(stageSize) => (
          <EditorCanvas
            editor={editor}
            focus={focus}
            scene={scene}
            safeMargin={safeMargin}
            stageSize={stageSize}
          />
        )}
      >
        <EditorNotice editor={editor} overflow={overflow} />
        <EditorToolPanel activeTab={focus.tab} onSelectTab={focus.selectTab}>
          {focus.tab === "text" && (
            <TextPanel editor={editor} focus={focus} onOpenSheet={openSheet} />
          )}
          {focus.tab === "event" && <EventPanel editor={editor} onOpenSheet={openSheet} />}
          {focus.tab === "photo" && (
            <PhotoPanel editor={editor} cardPhoto={cardPhoto} photo={scene.photo} />
          )}
          {focus.tab === "style" && <StylePanel editor={editor} />}
          {focus.tab === "decor" && (
            <DecorPanel
              editor={editor}
              focus={focus}
              scene={scene}
              stickerActions={stickerActions}
            />
          )}
          {focus.tab === "size" && <SizePanel editor={editor} photo={cardPhoto.photo} />}
        </EditorToolPanel>
      </CardStage>
    </Screen>
  );
}

export function EditorScreen({ navigation, route }: RouteProps<"Editor">): ReactNode {
  const stored = useStoredCard(route.params.cardId);
  const goBack = (): void => navigation.goBack();
  if (stored.status !== "ready") {
    return <PendingScreen query={stored} errorTitle="Couldn’t open this card" onBack={goBack} />;
  }
  return (
    <LoadedEditor
      key={stored.value.card.id}
      stored={stored.value}
      onBack={goBack}
      onPreview={() => navigation.isFocused() && navigation.navigate("Preview", route.params)}
    />
  );
}
