// The HTML of everything on a sheet that the typist did not print.

import escapeHtml from 'escape-html';

const ROSETTE_ELLIPSE_COUNT = 18;
const SIGNATURE_CURVE_COUNT = 8;
const SEAL_LEFT_RANGE_PERCENT = { margin: [1, 4], body: [15, 75] };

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
  const leftPercent = random.getInRange(...SEAL_LEFT_RANGE_PERCENT[position]);
  const style = `left: ${leftPercent}%; top: ${random.getInRange(25, 75)}%; rotate: ${random.getOffset(30)}deg`;
  return `<div class="seal ${shape}" style="${style}">${lines.map(escapeHtml).join('<br>')}</div>`;
}

export function drawSignature(random) {
  const curves = Array.from({ length: SIGNATURE_CURVE_COUNT }, (_, index) => {
    const x = 18 + index * 13;
    return `S ${x + random.getOffset(22)} ${random.getInRange(-8, 44)} ${x} ${random.getInRange(10, 26)}`;
  });
  return `<svg class="signature" viewBox="0 0 130 36"><path d="M 6 26 ${curves.join(' ')}"/></svg>`;
}

export function drawPortrait(random) {
  const style = `background: hsl(${random.getInRange(180, 230)} 40% 70%); rotate: ${random.getOffset(4)}deg`;
  return `<svg class="portrait" viewBox="0 0 40 50" style="${style}">
    <ellipse cx="20" cy="52" rx="18" ry="20" fill="hsl(${random.getInRange(0, 360)} 25% 30%)"/>
    <ellipse cx="20" cy="18" rx="10" ry="11" fill="#221c18"/>
    <ellipse cx="20" cy="22" rx="8.5" ry="11" fill="#a87a58"/>
  </svg>`;
}

export function drawHandwriting(text, random) {
  const graphemes = Array.from(new Intl.Segmenter('bn').segment(text), ({ segment }) => {
    const position = `translate: ${random.getOffset(1)}px ${random.getOffset(2.5)}px`;
    const shape = `rotate(${random.getOffset(9)}deg) skewX(${random.getInRange(-18, -4)}deg)`;
    const style = `${position}; transform: ${shape}; scale: ${random.getInRange(0.9, 1.15)}`;
    return `<span style="${style}">${escapeHtml(segment)}</span>`;
  });
  return `<span class="handwriting">${graphemes.join('')}</span>`;
}
