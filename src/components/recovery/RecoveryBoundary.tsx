import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Upload from "lucide-react-native/icons/upload";
import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportBackup } from "@/hooks/useExportBackup";

import { AnnouncedState } from "../import/AnnouncedState";
import { Screen, ScrollBody } from "../layout";
import { Button } from "../ui";

function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { progress, exportBackup } = useExportBackup();
  return (
    <Screen>
      <ScrollBody>
        <AnnouncedState
          icon={LifeBuoy}
          tone="caution"
          title={t("recovery.crashed.title")}
          message={t("recovery.crashed.message")}
        >
          <Button label={t("recovery.retry")} onPress={onRetry} />
          <Button
            variant="secondary"
            icon={Upload}
            label={t("backup.export.title")}
            busy={progress !== null}
            onPress={exportBackup}
          />
        </AnnouncedState>
      </ScrollBody>
    </Screen>
  );
}

/** Goes inside the notebook's provider, so that export outlives any screen that fails to draw. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ failed: false })} />;
  }
}
