import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { WrenMark } from "../artwork/identity/WrenMark";
import { FontLicenseSheet } from "../components/about/FontLicenseSheet";
import { ActionRow } from "../components/controls/ActionRow";
import { Icon, type IconName } from "../components/controls/Icon";
import { Screen } from "../components/controls/Screen";
import { ScreenTitle } from "../components/controls/ScreenTitle";
import { ScrollColumn } from "../components/controls/ScrollColumn";
import { SummaryRow } from "../components/controls/SummaryRow";
import { Surface } from "../components/controls/Surface";
import { TopBar } from "../components/controls/TopBar";
import { APP_VERSION } from "../data/appVersion";
import { spacing } from "../theme/theme";
import type { RouteProps } from "../types/navigation";

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "lock-closed-outline",
    title: "What stays on your phone",
    text: "Drafts and photos are kept in the app’s private storage. Paperwren has no account or ads and never goes online. Your phone’s own backup or transfer may copy them."
  },
  {
    icon: "share-outline",
    title: "What you save or share",
    text: "Once a file leaves Paperwren, the app or place that you chose looks after it."
  },
  {
    icon: "print-outline",
    title: "Printing",
    text: "Print PDFs at Actual size / 100%. Margins and colors vary by printer, so try one sheet first."
  },
  {
    icon: "mail-outline",
    title: "The sending is up to you",
    text: "Paperwren doesn’t send invitations, collect RSVPs or order prints."
  }
];

export function AboutScreen({ navigation }: RouteProps<"About">): ReactNode {
  const [showsLicenses, setShowsLicenses] = useState(false);
  return (
    <Screen overlay={showsLicenses && <FontLicenseSheet onClose={() => setShowsLicenses(false)} />}>
      <TopBar onBack={() => navigation.goBack()} />
      <ScrollColumn>
        <View style={styles.header}>
          <WrenMark size={76} />
          <ScreenTitle title="Paperwren" subtitle={`Version ${APP_VERSION}`} />
        </View>
        <Surface>
          {TOPICS.map(({ icon, title, text }) => (
            <SummaryRow key={title} icon={icon} title={title} details={[text]} />
          ))}
        </Surface>
        <Surface>
          <ActionRow
            icon="text-outline"
            title="Font licenses"
            details={["Playfair Display, Lora, Great Vibes, Nunito and Ionicons"]}
            trailing={<Icon name="chevron-forward" color="textSecondary" />}
            onPress={() => setShowsLicenses(true)}
          />
        </Surface>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.lg }
});
