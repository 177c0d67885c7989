import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "./useAdapters";
import { useRequiredContext } from "./useRequiredContext";
import { CaptureStage, type CaptureStageProps } from "../components/canvas/CaptureStage";
import { verifyCapture } from "../services/files/verifyFile";
import { UnreadableImageError } from "../services/photos/importPhoto";
import { colors } from "../theme/theme";
import type { Adapters } from "../types/adapters";
import type { CaptureImage } from "../types/export";

type Stage = { key: string; props: CaptureStageProps };

const STAGE_READY_TIMEOUT_MS = 30_000;

const CaptureContext = createContext<CaptureImage | null>(null);

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function createCaptureImage(
  { fileStore, viewCapture }: Adapters,
  setStage: (stage: Stage | null) => void
): CaptureImage {
  // One A4 bitmap takes 35 MB, so only one stage is mounted at a time.
  const enqueueCapture = pLimit(1);

  const captureImage: CaptureImage = async (subject, options) => {
    const readyView = new Promise<View>((resolve, reject) => {
      const onImageError = (): void =>
        reject(new UnreadableImageError(`The image for ${options.outputPath} failed to load`));
      setStage({
        key: options.outputPath,
        props: {
          subject,
          pixelSize: options.pixelSize,
          getUri: fileStore.getUri,
          onReady: resolve,
          onImageError
        }
      });
    });
    try {
      const view = await pTimeout(readyView, { milliseconds: STAGE_READY_TIMEOUT_MS });
      // The first frame mounts the native views and the second draws them.
      await waitForFrame();
      await waitForFrame();
      await viewCapture.captureView(view, options);
    } finally {
      setStage(null);
    }
    await verifyCapture(fileStore, options);
  };

  return (subject, options) => enqueueCapture(captureImage, subject, options);
}

/** Mounts capture stages behind the app. An invisible view would yield a blank capture on iOS. */
export function CaptureProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const [stage, setStage] = useState<Stage | null>(null);
  const captureImage = useMemo(() => createCaptureImage(adapters, setStage), [adapters]);
  return (
    <CaptureContext value={captureImage}>
      <View style={styles.stageArea}>
        {stage && <CaptureStage key={stage.key} {...stage.props} />}
      </View>
      <View style={styles.cover}>{children}</View>
    </CaptureContext>
  );
}

export function useCaptureImage(): CaptureImage {
  return useRequiredContext(CaptureContext, "CaptureProvider");
}

const styles = StyleSheet.create({
  stageArea: { position: "absolute", inset: 0, overflow: "hidden" },
  cover: { flex: 1, backgroundColor: colors.background }
});
