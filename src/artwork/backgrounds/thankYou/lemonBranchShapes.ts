import type { LemonBranchShape } from "../../motifs/botanical/LemonBranch";

/** A corner branch stays within this distance of the two card edges that it follows. */
export const BRANCH_DEPTH = 226;

/** The origin is the card's top-left corner. */
export const TOP_LEFT_BRANCH: LemonBranchShape = {
  stemPath:
    "M-20 60C160-10 400 92 660 62M-10 20C90 180 24 360 66 560M60 38Q84 60 96 104M226 40Q256 44 272 58M48 330Q52 370 70 396M470 64Q500 70 510 88",
  backLeaves: [
    { x: 150, y: 40, rotation: 150, scale: 1.9 },
    { x: 380, y: 56, rotation: 128, scale: 1.9 },
    { x: 560, y: 68, rotation: 122, scale: 1.7 },
    { x: 600, y: 66, rotation: 50, scale: 1.3 },
    { x: 300, y: 46, rotation: 62, scale: 1.5 },
    { x: 46, y: 290, rotation: 128, scale: 1.9 },
    { x: 50, y: 470, rotation: 200, scale: 1.6 },
    { x: 62, y: 540, rotation: 136, scale: 1.5 },
    { x: 30, y: 110, rotation: 190, scale: 1.7 },
    { x: 20, y: 40, rotation: 70, scale: 1.6 }
  ],
  leaves: [
    { x: 644, y: 63, rotation: 92, scale: 1.5 },
    { x: 580, y: 67, rotation: 140, scale: 1.35 },
    { x: 500, y: 66, rotation: 62, scale: 1.4 },
    { x: 390, y: 58, rotation: 118, scale: 1.5 },
    { x: 350, y: 52, rotation: 58, scale: 1.3 },
    { x: 170, y: 36, rotation: 146, scale: 1.75 },
    { x: 150, y: 34, rotation: 66, scale: 1.5 },
    { x: 10, y: 50, rotation: 168, scale: 1.8 },
    { x: 46, y: 250, rotation: 196, scale: 1.6 },
    { x: 48, y: 320, rotation: 112, scale: 1.7 },
    { x: 63, y: 544, rotation: 172, scale: 1.5 },
    { x: 50, y: 400, rotation: 206, scale: 1.4 },
    { x: 20, y: 46, rotation: 30, scale: 1.2 }
  ],
  lemons: [
    { x: 96, y: 102, rotation: -12, scale: 1.1 },
    { x: 270, y: 56, rotation: -50, scale: 1 },
    { x: 69, y: 394, rotation: -24, scale: 0.88 },
    { x: 509, y: 86, rotation: -26, scale: 0.58 }
  ],
  frontLeaves: [
    { x: 70, y: 50, rotation: 112, scale: 1.55 },
    { x: 236, y: 40, rotation: 84, scale: 1.25 },
    { x: 52, y: 356, rotation: 176, scale: 1.2 }
  ],
  buds: [
    { x: 630, y: 65, rotation: 140, scale: 0.9 },
    { x: 190, y: 90, rotation: 150, scale: 1 },
    { x: 64, y: 548, rotation: 200, scale: 1.1 }
  ],
  blossoms: [
    { x: 196, y: 58, rotation: 10, scale: 0.56 },
    { x: 58, y: 66, rotation: 40, scale: 0.46 },
    { x: 62, y: 356, rotation: -14, scale: 0.48 },
    { x: 462, y: 60, rotation: 24, scale: 0.44 }
  ]
};

/** The origin is the card's bottom-right corner. */
export const BOTTOM_RIGHT_BRANCH: LemonBranchShape = {
  stemPath:
    "M20-110C-140-250-380-140-660-70M20-200C-70-300-40-430-76-570M-36-300Q-90-312-106-278M-250-174Q-280-180-296-164M-56-470Q-70-506-92-488",
  backLeaves: [
    { x: -330, y: -158, rotation: -94, scale: 1.8 },
    { x: -520, y: -108, rotation: -130, scale: 1.6 },
    { x: -560, y: -96, rotation: -58, scale: 1.5 },
    { x: -170, y: -170, rotation: -160, scale: 1.8 },
    { x: -50, y: -400, rotation: 24, scale: 1.5 },
    { x: -70, y: -546, rotation: -48, scale: 1.5 },
    { x: -40, y: -300, rotation: -72, scale: 1.8 },
    { x: -20, y: -130, rotation: -170, scale: 1.5 },
    { x: -150, y: -90, rotation: -130, scale: 1.6 }
  ],
  leaves: [
    { x: -644, y: -74, rotation: -102, scale: 1.5 },
    { x: -590, y: -88, rotation: -150, scale: 1.2 },
    { x: -470, y: -120, rotation: -66, scale: 1.5 },
    { x: -450, y: -126, rotation: -128, scale: 1.6 },
    { x: -210, y: -176, rotation: -172, scale: 1.7 },
    { x: -150, y: -176, rotation: -28, scale: 1.5 },
    { x: -72, y: -554, rotation: -8, scale: 1.5 },
    { x: -62, y: -500, rotation: 30, scale: 1.4 },
    { x: -42, y: -330, rotation: 14, scale: 1.6 },
    { x: -10, y: -220, rotation: 180, scale: 1.7 },
    { x: -44, y: -96, rotation: -122, scale: 1.7 }
  ],
  lemons: [
    { x: -105, y: -280, rotation: 8, scale: 1.1 },
    { x: -294, y: -166, rotation: 52, scale: 0.96 },
    { x: -90, y: -490, rotation: 26, scale: 0.78 }
  ],
  frontLeaves: [
    { x: -40, y: -306, rotation: 168, scale: 1.3 },
    { x: -244, y: -174, rotation: -82, scale: 1.3 },
    { x: -58, y: -490, rotation: 176, scale: 1.1 }
  ],
  buds: [
    { x: -620, y: -80, rotation: -40, scale: 0.9 },
    { x: -68, y: -536, rotation: -56, scale: 1 },
    { x: -240, y: -120, rotation: 176, scale: 1 }
  ],
  blossoms: [
    { x: -238, y: -160, rotation: 0, scale: 0.56 },
    { x: -52, y: -310, rotation: 30, scale: 0.5 },
    { x: -536, y: -102, rotation: 20, scale: 0.48 },
    { x: -50, y: -506, rotation: -10, scale: 0.4 }
  ]
};

/** The origin is on the card's left edge. The branch is 200 wide and 340 tall. */
export const SIDE_BRANCH: LemonBranchShape = {
  stemPath: "M-10 0C40 30 66 90 62 200M40 50Q68 56 80 80",
  backLeaves: [
    { x: 20, y: 24, rotation: 96, scale: 1.5 },
    { x: 60, y: 150, rotation: 200, scale: 1.4 }
  ],
  leaves: [
    { x: 62, y: 196, rotation: 176, scale: 1.4 },
    { x: 30, y: 36, rotation: 190, scale: 1.5 },
    { x: 10, y: 14, rotation: 58, scale: 1.3 }
  ],
  lemons: [{ x: 79, y: 78, rotation: -22, scale: 0.76 }],
  frontLeaves: [{ x: 46, y: 62, rotation: 180, scale: 1.05 }],
  buds: [{ x: 44, y: 50, rotation: 84, scale: 1.1 }],
  blossoms: [{ x: 40, y: 46, rotation: 12, scale: 0.44 }]
};
