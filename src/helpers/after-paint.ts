/** Runs `action` once the coming frame has been drawn. */
export function afterPaint(action: () => void): void {
  requestAnimationFrame(() => setTimeout(action));
}
