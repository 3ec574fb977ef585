const WIDTH = 800;
const HEIGHT = 600;
const GRID_SIZE = 40;
const BOARD_COLORS = ['#14563F', '#123F63', '#1F4A2C', '#3B2A55'];
const TRACE_COUNT = 50;
const CHIP_COUNT = 5;

/** Draws a different circuit board on each call, and returns it as a JPEG `data:` URI. */
export function drawSamplePhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser has no 2D canvas context.');
  }
  context.fillStyle = BOARD_COLORS[getRandomIndex(BOARD_COLORS.length)];
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < TRACE_COUNT; index += 1) {
    drawTrace(context);
  }
  for (let index = 0; index < CHIP_COUNT; index += 1) {
    drawChip(context, (index * WIDTH) / CHIP_COUNT + 30);
  }
  return canvas.toDataURL('image/jpeg', 0.6);
}

function drawTrace(context: CanvasRenderingContext2D): void {
  const x = getRandomIndex(WIDTH / GRID_SIZE) * GRID_SIZE;
  const y = getRandomIndex(HEIGHT / GRID_SIZE) * GRID_SIZE;
  context.strokeStyle = 'rgba(255, 255, 255, 0.18)';
  context.lineWidth = 5;
  context.beginPath();
  context.moveTo(x, y);
  context.lineTo(x + 2 * GRID_SIZE, y);
  context.lineTo(x + 3 * GRID_SIZE, y + GRID_SIZE);
  context.lineTo(x + 3 * GRID_SIZE, y + 3 * GRID_SIZE);
  context.stroke();
  context.fillStyle = '#D9B45B';
  context.beginPath();
  context.arc(x, y, 7, 0, 2 * Math.PI);
  context.fill();
}

function drawChip(context: CanvasRenderingContext2D, x: number): void {
  const y = getRandomIndex(HEIGHT - 160);
  const height = 96 + 16 * getRandomIndex(5);
  context.fillStyle = '#C7CCD1';
  for (let offset = 12; offset < height - 8; offset += 16) {
    context.fillRect(x - 12, y + offset, 124, 7);
  }
  context.fillStyle = '#1A1C20';
  context.fillRect(x, y, 100, height);
}

function getRandomIndex(length: number): number {
  return Math.floor(Math.random() * length);
}
