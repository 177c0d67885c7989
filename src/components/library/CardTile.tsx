import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardThumbnail } from "./CardThumbnail";
import { TileCaption } from "./TileCaption";
import { useDayFormatter } from "../../hooks/useDayFormatter";
import { colors, radii, shadows, spacing } from "../../theme/theme";
import type { CardWithPhoto } from "../../types/card";
import { Icon } from "../controls/Icon";
import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";

type CardTileProps = CardWithPhoto & {
  width: number;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
  onOpenMenu: () => void;
};

export function CardTile({
  card,
  photo,
  width,
  isSelected,
  onPress,
  onLongPress,
  onOpenMenu
}: CardTileProps): ReactNode {
  const formatDay = useDayFormatter();
  const subtitle = `Edited ${formatDay(card.updatedAt)}`;
  const isSelectable = isSelected !== undefined;
  return (
    <View style={{ width }}>
      <Touchable
        role={isSelectable ? "checkbox" : "button"}
        label={`${card.title}, ${subtitle}`}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={isSelectable ? undefined : onLongPress}
      >
        <CardThumbnail card={card} photo={photo} width={width} />
        <TileCaption title={card.title} subtitle={subtitle} hasMenuButton />
        {isSelectable && (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="checkmark" size={18} color="surface" />}
          </View>
        )}
      </Touchable>
      {!isSelectable && (
        <IconButton
          label={`Options for ${card.title}`}
          icon="ellipsis-horizontal"
          color="textSecondary"
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menuButton: {
    position: "absolute",
    right: 0,
    bottom: 0,
    alignItems: "flex-end",
    justifyContent: "flex-end"
  },
  checkbox: {
    ...shadows.control,
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface
  },
  checked: { borderColor: colors.surface, backgroundColor: colors.focus }
});
