import sharp from 'sharp';

export function formatBoxesAsSvg(boxes, color = '#222') {
  const outlines = boxes.map(({ left, top, right, bottom }) => `M${left} ${top}H${right}V${bottom}H${left}Z`);
  return `<path d="${outlines.join('')}" fill="${color}"/>`;
}

export function renderJpeg(svg) {
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Returns a JPEG of 1000 x 1000 pixels: a yellowed sheet of 600 x 800 with content, centred on a brown desk. */
export function renderPhoto(content, { rotationDegrees = 0, overlay = '' } = {}) {
  const svg = `<svg width="1000" height="1000"><rect width="1000" height="1000" fill="#543"/>
    <g transform="rotate(${rotationDegrees} 500 500) translate(200 100)">
      <rect width="600" height="800" fill="#e8dcb0"/>${content}
    </g>${overlay}</svg>`;
  return renderJpeg(svg);
}
