import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../theme/theme";
import type { Size } from "../../types/geometry";

type CardStageProps = {
  /** Returns absolutely positioned content for the space that `children` leave. */
  renderCard: (stageSize: Size) => ReactNode;
  children: ReactNode;
};

/** The body of the Editor and Preview: the card on top, and `children` below it. */
export function CardStage({ renderCard, children }: CardStageProps): ReactNode {
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={styles.container}>
      <View style={styles.stage} onLayout={({ nativeEvent: { layout } }) => setStageSize(layout)}>
        {stageSize.width > 0 && renderCard(stageSize)}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.inset },
  stage: { flexGrow: 1, flexBasis: "28%" }
});
