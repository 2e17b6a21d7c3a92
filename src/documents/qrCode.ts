import { create } from 'qrcode';

import { html, type SafeHtml } from './html';

/** Returns a square SVG that fills its container. The layout must leave a blank margin around it. */
export function renderQrCode(text: string): SafeHtml {
  const { size, data } = create(text, { errorCorrectionLevel: 'M' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  return html`<svg viewBox="0 0 ${size} ${size}" display="block" shape-rendering="crispEdges">
    <path d="${path}" />
  </svg>`;
}
