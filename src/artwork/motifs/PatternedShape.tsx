import { useId, type ReactNode } from "react";
import { ClipPath, Defs, G, Path } from "react-native-svg";

type PatternedShapeProps = { pathData: string; fill: string; children: ReactNode };

/** Fills `pathData` and draws `children` clipped to it. */
export function PatternedShape({ pathData, fill, children }: PatternedShapeProps): ReactNode {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={pathData} />
        </ClipPath>
      </Defs>
      <Path d={pathData} fill={fill} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
