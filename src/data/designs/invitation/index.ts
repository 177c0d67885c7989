import { mirrorBall } from "./mirrorBall";
import type { Design } from "../../../types/catalog";

export const invitationDesigns: readonly Design[] = [mirrorBall];
