/**
 * Runs in the page, and imitates a phone's large text setting, which react-native-web lacks.
 * As on a phone, icons, SVG text and tab labels keep their size, and screen titles stop at 1.3.
 */
export function scaleText(scale) {
  const selector = ':is([dir="auto"], input, textarea):not([data-scaled], [role="tablist"] *)';
  for (const element of document.querySelectorAll(selector)) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (/ionicons/i.test(fontFamily)) continue;
    const factor = parseFloat(fontSize) > 30 ? Math.min(scale, 1.3) : scale;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}
