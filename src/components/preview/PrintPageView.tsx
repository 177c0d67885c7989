import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";

import { PRINT_MARK_COLOR } from "../../data/printLayouts";
import { scaleSize } from "../../services/geometry/rects";
import { buildMarksPath } from "../../services/print/buildPrintHtml";
import { getContentRect } from "../../services/print/getContentRect";
import { colors } from "../../theme/theme";
import type { PrintPage } from "../../types/print";
import { CardSvg } from "../canvas/CardSvg";
import { getRectStyle } from "../canvas/getRectStyle";

type PrintPageViewProps<Content> = {
  page: PrintPage<Content>;
  width: number;
  renderContent: (content: Content, contentWidth: number) => ReactNode;
};

/** Draws a `PrintPage` on screen, as `buildPrintHtml` draws it on paper. */
export function PrintPageView<Content>({
  page,
  width,
  renderContent
}: PrintPageViewProps<Content>): ReactNode {
  const unitSize = width / page.width;
  return (
    <View style={[styles.sheet, scaleSize(page, unitSize)]}>
      {page.placements.map((placement, index) => {
        const rectStyle = getRectStyle(getContentRect(placement), unitSize);
        return (
          <View
            key={index}
            style={[rectStyle, { transform: [{ rotate: `${placement.rotation}deg` }] }]}
          >
            {renderContent(placement.content, rectStyle.width)}
          </View>
        );
      })}
      {page.marks.length > 0 && (
        <CardSvg cardSize={page}>
          <Path d={buildMarksPath(page.marks)} stroke={PRINT_MARK_COLOR} strokeWidth={1.5} />
        </CardSvg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.paper }
});
