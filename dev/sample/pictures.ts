/** Pictures drawn in code, for the sample company and the tests. */
import sharp from 'sharp';

export function drawSignature(): Promise<Buffer> {
  const path =
    'M40 170c40-130 90-140 70-60s-50 110-10 50 70-70 60-10 40-50 60-20 20 40 50 0 30-10 40 10 60-30 90-20 60 10 150-20';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="260"><path d="${path}" fill="none" stroke="#1A1A2E" stroke-width="5" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Returns a JPEG of a house front. Each `variant` has its own wall colour. */
export function drawSitePhoto(variant: number = 0): Promise<Buffer> {
  const windows = [330, 720].flatMap((x) =>
    [330, 560].map(
      (y) => `<rect x="${x}" y="${y}" width="150" height="140" fill="#DCE9F5" stroke="#fff" stroke-width="10"/>`,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#C9DDF0"/><rect y="780" width="1200" height="120" fill="#8A9099"/>
    <rect x="260" y="270" width="680" height="510" fill="hsl(${14 + variant * 9},38%,48%)"/><path d="M220 275 380 110h440l160 165z" fill="#4A5160"/>
    ${windows.join('')}<rect x="550" y="580" width="100" height="200" fill="#21405F"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
