import type { ReactNode } from "react";

import fontLicenses from "../../../assets/fontLicenses.json";
import { LabeledSection } from "../controls/LabeledSection";
import { Sheet } from "../controls/Sheet";
import { ThemedText } from "../controls/ThemedText";

export function FontLicenseSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Font licenses" onClose={onClose}>
      {fontLicenses.map(({ title, paragraphs }) => (
        <LabeledSection key={title} label={title}>
          {paragraphs.map((paragraph) => (
            <ThemedText key={paragraph} variant="caption">
              {paragraph}
            </ThemedText>
          ))}
        </LabeledSection>
      ))}
    </Sheet>
  );
}
