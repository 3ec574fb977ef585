import createQrCode from 'qrcode-generator';
import { html, type Html } from './html';

const AUTOMATIC_VERSION = 0;
// The blank border that a scanner needs, in modules.
const QUIET_ZONE = 4;

export interface QrCodeShape {
  viewBox: string;
  /** The SVG path of the dark modules. */
  path: string;
}

export function createQrCodeShape(content: string): QrCodeShape {
  const code = createQrCode(AUTOMATIC_VERSION, 'M');
  code.addData(content);
  code.make();
  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column)) {
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
      }
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE;
  return { viewBox: `0 0 ${size} ${size}`, path };
}

export function renderQrCode(content: string): Html {
  const { viewBox, path } = createQrCodeShape(content);
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges">
    <path d="${path}" />
  </svg>`;
}
