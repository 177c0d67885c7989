import type { ReactNode } from "react";

import { SummaryRow, type SummaryRowProps } from "./SummaryRow";
import { Touchable } from "./Touchable";

export function ActionRow({
  onPress,
  ...rowProps
}: SummaryRowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable
      label={rowProps.title}
      accessibilityHint={rowProps.details?.join(" ")}
      onPress={onPress}
    >
      <SummaryRow {...rowProps} />
    </Touchable>
  );
}
