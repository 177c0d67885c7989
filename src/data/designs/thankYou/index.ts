import { eucalyptusArch } from "./eucalyptusArch";
import { lemonBranches } from "./lemonBranches";
import { teapot } from "./teapot";
import { wildflowers } from "./wildflowers";
import type { Design } from "../../../types/catalog";

export const thankYouDesigns: readonly Design[] = [
  wildflowers,
  lemonBranches,
  teapot,
  eucalyptusArch
];
