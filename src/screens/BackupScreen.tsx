import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackupIllustration } from "../artwork/identity/BackupIllustration";
import { BackupContents } from "../components/backup/BackupContents";
import { BackupReadySheet } from "../components/backup/BackupReadySheet";
import { RestoreSheet } from "../components/backup/RestoreSheet";
import { Button } from "../components/controls/Button";
import { Notice } from "../components/controls/Notice";
import { PendingScreen } from "../components/controls/PendingScreen";
import { ProgressSheet } from "../components/controls/ProgressSheet";
import { Screen } from "../components/controls/Screen";
import { ScreenTitle } from "../components/controls/ScreenTitle";
import { ScrollColumn } from "../components/controls/ScrollColumn";
import { SummaryRow } from "../components/controls/SummaryRow";
import { Surface } from "../components/controls/Surface";
import { TopBar } from "../components/controls/TopBar";
import { useBackupExport } from "../hooks/useBackupExport";
import { useBackupRestore } from "../hooks/useBackupRestore";
import { useLastBackup } from "../hooks/useLastBackup";
import { useLibraryCounts } from "../hooks/useLibraryCounts";
import { useSwipeBack } from "../hooks/useSwipeBack";
import { useToast } from "../hooks/useToast";
import type { RouteProps } from "../types/navigation";

export function BackupScreen({ navigation }: RouteProps<"Backup">): ReactNode {
  const toast = useToast();
  const counts = useLibraryCounts();
  const lastBackup = useLastBackup(toast.showStorageError);
  const { state: exportState, startBackup, closeBackup } = useBackupExport(toast);
  const restore = useBackupRestore(toast);
  useSwipeBack(exportState === null && restore.state === null);

  const goBack = (): void => navigation.goBack();
  if (counts.status !== "ready") {
    return <PendingScreen query={counts} errorTitle="Couldn’t open Backup" onBack={goBack} />;
  }

  function renderOverlay(): ReactNode {
    if (exportState?.status === "creating") {
      return (
        <ProgressSheet title="Making your backup" progress={exportState.progress} unit="photos" />
      );
    }
    if (exportState?.status === "ready") {
      return (
        <BackupReadySheet
          backup={exportState.backup}
          onResult={lastBackup.recordBackup}
          onClose={closeBackup}
        />
      );
    }
    return restore.state && <RestoreSheet {...restore} />;
  }

  const hasCards = counts.value.activeCount + counts.value.trashedCount > 0;
  return (
    <Screen overlay={renderOverlay()} toast={toast}>
      <TopBar onBack={goBack} />
      <ScrollColumn>
        <ScreenTitle title="Backup" subtitle="Paperwren keeps no copy in the cloud." />
        <Notice title="Make a backup before you uninstall Paperwren or clear its data." />
        <Surface>
          <BackupContents counts={counts.value} lastBackupText={lastBackup.description} />
          <Button label="Export backup" disabled={!hasCards} onPress={startBackup} />
        </Surface>
        <Surface>
          <SummaryRow
            icon="folder-open-outline"
            title="Bring cards back"
            titleVariant="heading"
            details={["You’ll see what’s inside first. Cards arrive as new copies."]}
          />
          <Button
            label="Restore"
            variant={hasCards ? "secondary" : "primary"}
            isBusy={restore.isBusy}
            onPress={restore.pickBackup}
          />
        </Surface>
        <View aria-hidden style={styles.illustration}>
          <BackupIllustration size={180} />
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" }
});
