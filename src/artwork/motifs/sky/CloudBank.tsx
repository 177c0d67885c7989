import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { formatTransform, type Placement } from "../../paths/placement";

type CloudBankProps = { placement: Placement; color: string };

const CLOUD_BANK_PATH =
  "M-520-150C-470-176-410-146-406-96C-366-118-314-98-306-56C-270-84-206-72-190-26C-160-50-112-42-96-10C-62-44-4-42 22-6C50-40 112-48 144-16C154-66 226-84 266-50C274-108 350-128 390-90C398-156 470-186 520-160V1000H-520Z";

/** Clouds 1040 wide. Their top edge dips to the origin and rises by 170 at both sides. */
export function CloudBank({ placement, color }: CloudBankProps): ReactNode {
  return <Path d={CLOUD_BANK_PATH} transform={formatTransform(placement)} fill={color} />;
}
