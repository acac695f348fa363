const SCENE_WIDTH = 800;
const SCENE_HEIGHT = 600;
const BLOCK_WIDTH = 128;
const BLOCK_HEIGHT = 62;
const WALL_TOP = 200;
const BLOCK_COLORS = ["#B9BBBD", "#C4C6C7", "#AFB2B5", "#BEC0C0", "#B4B6B9"];

function repeatElement(count: number, createElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createElement(index)).join("");
}

function drawBlockRow(rowIndex: number): string {
  return repeatElement(8, (columnIndex) => {
    const x = (columnIndex - (rowIndex % 2) / 2) * BLOCK_WIDTH;
    const color = BLOCK_COLORS[(rowIndex * 3 + columnIndex * 7) % BLOCK_COLORS.length];
    return `<rect x="${x}" y="${WALL_TOP + rowIndex * BLOCK_HEIGHT}" width="${BLOCK_WIDTH}" height="${BLOCK_HEIGHT}"
      fill="${color}" stroke="#DEDCD6" stroke-width="5"/>`;
  });
}

/** Returns an SVG of what the fake camera sees: framing on a cracked block wall. */
export function drawCameraScene(widthPx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${(widthPx * SCENE_HEIGHT) / SCENE_WIDTH}"
      viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    <rect width="800" height="600" fill="#A9D3F2"/>
    <path d="M520 96a30 30 0 0 1 52-20a42 42 0 0 1 80 6a24 24 0 0 1 4 48H530a17 17 0 0 1-10-34" fill="#F4FAFF"/>
    ${repeatElement(9, (index) => `<path d="M${28 + index * 92} 0h18v180h-18z" fill="#E5BE82"/><path d="M${46 + index * 92} 0h8v180h-8z" fill="#BD9152"/>`)}
    <rect y="176" width="800" height="24" fill="#CFA465"/>
    ${repeatElement(6, drawBlockRow)}
    <path d="M384 200l6 30-10 32 34 4 22 26-6 32 28 16-8 46 40 10 18 52-10 30 22 60" fill="none" stroke="#3E4145" stroke-width="5"/>
    <path d="M0 540q120-26 260-6t280-4 260 6v64H0z" fill="#8A6F52"/>
  </svg>`;
}
