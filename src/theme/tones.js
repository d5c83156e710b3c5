/**
 * Returns the names of the colour tokens of a tinted element.
 * @param {'primary' | 'neutral' | 'warning' | 'error' | 'accent' | 'area' | 'convert' | 'anaGanda'} tone
 */
export function getToneColorNames(tone) {
  if (tone === 'accent') return { foreground: 'onAccent', background: 'accent' };
  return { foreground: tone, background: `${tone}Container` };
}
