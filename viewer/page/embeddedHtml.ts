import { canvasColors } from '@soleboard/core/brand/tokens';

const GRID_LINE = `${canvasColors.grid} 1px, transparent 1px`;

const STYLESHEET = `
html, body { height: 100%; margin: 0; overflow: hidden; }
body {
  background: linear-gradient(${GRID_LINE}), linear-gradient(90deg, ${GRID_LINE}), ${canvasColors.background};
  background-size: 24px 24px;
  -webkit-user-select: none;
  user-select: none;
}`;

/** The `script` element holds exactly `script`, because the website's content security policy allows it by hash. */
export function buildEmbeddedHtml(script: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>3D scaffold</title>
<style>${STYLESHEET}</style>
</head>
<body><script>${script}</script></body>
</html>`;
}
