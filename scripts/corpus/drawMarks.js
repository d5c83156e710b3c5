// The HTML of everything on a sheet that the typist did not print.

import escapeHtml from 'escape-html';

const ROSETTE_ELLIPSE_COUNT = 18;
const SIGNATURE_CURVE_COUNT = 8;
const SEAL_LEFT_RANGE_PERCENT = { margin: [1, 4], body: [15, 75] };
const SEAL_TOP_RANGE_PERCENT = [25, 75];
const MAX_SEAL_ROTATION_DEGREES = 30;

function drawRosette(valueDigits) {
  const ellipses = Array.from(
    { length: ROSETTE_ELLIPSE_COUNT },
    (_, index) => `<ellipse rx="48" ry="27" transform="rotate(${(180 * index) / ROSETTE_ELLIPSE_COUNT})"/>`,
  );
  return `<svg viewBox="-50 -50 100 100">${ellipses.join('')}<text y="6">৳${escapeHtml(valueDigits)}</text></svg>`;
}

/** The band says নমুনা (specimen) and copies no real stamp's design. */
export function drawStampBand({ color, heightPx, valueDigits, valueWords }) {
  const rosette = drawRosette(valueDigits);
  const caption = `<div>গণপ্রজাতন্ত্রী বাংলাদেশ সরকার<strong>${escapeHtml(valueWords)}</strong>নমুনা</div>`;
  return `<div class="stamp" style="color: ${escapeHtml(color)}; height: ${heightPx}px">
    ${rosette}${caption}${rosette}
  </div>`;
}

export function drawSeal({ lines, shape, position }, random) {
  const leftPercent = random.getValueInRange(...SEAL_LEFT_RANGE_PERCENT[position]);
  const topPercent = random.getValueInRange(...SEAL_TOP_RANGE_PERCENT);
  const rotationDegrees = random.getOffset(MAX_SEAL_ROTATION_DEGREES);
  const style = `left: ${leftPercent}%; top: ${topPercent}%; rotate: ${rotationDegrees}deg`;
  return `<div class="seal ${shape}" style="${style}">${lines.map(escapeHtml).join('<br>')}</div>`;
}

export function drawSignature(random) {
  const curves = Array.from({ length: SIGNATURE_CURVE_COUNT }, (_, index) => {
    const endX = 18 + index * 13;
    const controlX = endX + random.getOffset(22);
    const controlY = random.getValueInRange(-8, 44);
    const endY = random.getValueInRange(10, 26);
    return `S ${controlX} ${controlY} ${endX} ${endY}`;
  });
  return `<svg class="signature" viewBox="0 0 130 36"><path d="M 6 26 ${curves.join(' ')}"/></svg>`;
}

export function drawPortrait(random) {
  const backgroundHue = random.getValueInRange(180, 230);
  const rotationDegrees = random.getOffset(4);
  const shirtHue = random.getValueInRange(0, 360);
  const style = `background: hsl(${backgroundHue} 40% 70%); rotate: ${rotationDegrees}deg`;
  return `<svg class="portrait" viewBox="0 0 40 50" style="${style}">
    <ellipse cx="20" cy="52" rx="18" ry="20" fill="hsl(${shirtHue} 25% 30%)"/>
    <ellipse cx="20" cy="18" rx="10" ry="11" fill="#221c18"/>
    <ellipse cx="20" cy="22" rx="8.5" ry="11" fill="#a87a58"/>
  </svg>`;
}

function drawHandwrittenGrapheme(grapheme, random) {
  const translation = `${random.getOffset(1)}px ${random.getOffset(2.5)}px`;
  const transform = `rotate(${random.getOffset(9)}deg) skewX(${random.getValueInRange(-18, -4)}deg)`;
  const scale = random.getValueInRange(0.9, 1.15);
  const style = `translate: ${translation}; transform: ${transform}; scale: ${scale}`;
  return `<span style="${style}">${escapeHtml(grapheme)}</span>`;
}

export function drawHandwriting(text, random) {
  const segments = [...new Intl.Segmenter('bn').segment(text)];
  const graphemeElements = segments.map(({ segment }) => drawHandwrittenGrapheme(segment, random));
  return `<span class="handwriting">${graphemeElements.join('')}</span>`;
}
