import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";

/** An unfilled `Path` with round caps and joins. */
export function RoundStroke(props: PathProps): ReactNode {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}
