import type { PhotoAsset } from "../../src/types/card";

export const SAMPLE_PHOTO: PhotoAsset = {
  id: "sample-photo",
  localPath: "photos/sample-photo.jpg",
  width: 2400,
  height: 1800,
  mime: "image/jpeg",
  createdAt: "2027-01-01T12:00:00.000Z"
};

function buildPersonMarkup(transform: string, skin: string, hair: string, shirt: string): string {
  return `<g transform="${transform}">
    <ellipse cy="-4" rx="37" ry="42" fill="${hair}"/>
    <path d="M-62 190V96q0-44 48-48h28q48 4 48 48v94z" fill="${shirt}"/>
    <path d="M-11 24h22v26q-11 14-22 0z" fill="${skin}"/>
    <ellipse rx="29" ry="34" fill="${skin}"/>
    <path d="M-31-2q-2-38 31-37q33-1 31 37q-10-8-16-22q-20 18-46 22z" fill="${hair}"/>
    <path d="M-16 4q5-5 10 0M6 4q5-5 10 0" fill="none" stroke="#33221c" stroke-width="2" stroke-linecap="round"/>
    <path d="M-10 15h20q-2 10-10 10t-10-10z" fill="#fff"/>
  </g>`;
}

const SAMPLE_PHOTO_MARKUP = `<svg xmlns="http://www.w3.org/2000/svg" width="${SAMPLE_PHOTO.width}" height="${SAMPLE_PHOTO.height}" viewBox="0 0 400 300">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7fb2d9"/><stop offset=".6" stop-color="#fbdcb4"/></linearGradient>
  <rect width="400" height="300" fill="url(#sky)"/>
  <circle cx="330" cy="120" r="26" fill="#fff4d6"/>
  <path d="M0 170l70-62 60 44 70-50 90 62 50-24 60 34v126H0z" fill="#7e94ad"/>
  <rect y="186" width="400" height="114" fill="#5d98ae"/>
  <path d="M0 240q110-26 220-4t180-8v72H0z" fill="#6d9560"/>
  ${buildPersonMarkup("translate(160 132) rotate(4) scale(.9)", "#c98d66", "#2f211d", "#e2a33d")}
  ${buildPersonMarkup("translate(238 144) rotate(-6) scale(.86)", "#f0c3a2", "#8a4a2b", "#f6f1e7")}
</svg>`;

/** An illustration of two people that stands in for a photo. */
export const SAMPLE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(SAMPLE_PHOTO_MARKUP)}`;
