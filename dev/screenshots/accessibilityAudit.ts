import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getContrastRatio } from '@lib/theme/color';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';
import type { Rectangle } from '@lib/util/geometry';

const MIN_TEXT_CONTRAST = 4.5;
/** Piano keys are exempt: they keep an instrument's proportions. */
const CONTROL_SELECTOR =
  ':is(input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]):not([aria-label=Keyboard] *)';
const BYTES_PER_PIXEL = 4;

interface VisibleElement {
  label: string;
  bounds: Rectangle;
  isControl: boolean;
  /** Red, green and blue in 0..255. Absent if the element has no text of its own. */
  textColor?: number[];
  textOpacity: number;
}

/** Lists controls that are too small or have no label, and text with too little contrast in `screenshot`. */
export async function findAccessibilityProblems(page: Page, screenshot: Buffer, pixelRatio: number): Promise<string[]> {
  const image = PNG.sync.read(screenshot);
  const problems: string[] = [];
  for (const element of await page.evaluate(listVisibleElements, CONTROL_SELECTOR)) {
    const { label, bounds, isControl, textColor, textOpacity } = element;
    const [width, height] = [bounds.width, bounds.height].map(Math.round);
    if (isControl && label === '') {
      problems.push(`a control of ${width}×${height} points has no label`);
    }
    if (isControl && Math.min(width, height) < MIN_TOUCH_SIZE) {
      problems.push(`control "${label}" is ${width}×${height} points`);
    }
    if (textColor) {
      const background = measureBackground(image, bounds, pixelRatio);
      const foreground = textColor.map(
        (value, channel) => textOpacity * value + (1 - textOpacity) * background[channel],
      );
      const contrast = getContrastRatio(formatColor(foreground), formatColor(background));
      if (contrast < MIN_TEXT_CONTRAST) {
        problems.push(`text "${label}" has a contrast of ${contrast.toFixed(2)}`);
      }
    }
  }
  return problems;
}

/** Runs in the page. It leaves out elements that are disabled, covered or partly off screen. */
function listVisibleElements(controlSelector: string): VisibleElement[] {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('*')].flatMap((element) => {
    const isControl = element.matches(controlSelector);
    const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
    const bounds = element.getBoundingClientRect();
    if (!(isControl || hasText) || bounds.width === 0 || element.closest('[aria-disabled=true]')) {
      return [];
    }
    // An element that takes no touches is hit through one of its ancestors.
    const isUncovered = [bounds.top + 1, bounds.bottom - 1].every((y) => {
      const topElement = document.elementFromPoint(bounds.left + bounds.width / 2, y);
      return element.contains(topElement) || topElement?.contains(element);
    });
    const [red, green, blue, alpha = 1] = (getComputedStyle(element).color.match(/[\d.]+/g) ?? []).map(Number);
    let textOpacity = alpha;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      textOpacity *= Number(getComputedStyle(ancestor).opacity);
    }
    const label = element.ariaLabel ?? element.textContent;
    const textColor = hasText ? [red, green, blue] : undefined;
    return isUncovered ? [{ label, bounds: bounds.toJSON(), isControl, textColor, textOpacity }] : [];
  });
}

/** Returns the median color along the top of a line of text, where there are no glyphs. */
function measureBackground(image: PNG, { x, y, width }: Rectangle, pixelRatio: number): number[] {
  const firstPixel = Math.ceil((y + 1) * pixelRatio) * image.width + Math.ceil(x * pixelRatio);
  const pixels = Array.from({ length: Math.floor(width * pixelRatio) }, (_, index) => firstPixel + index);
  return [0, 1, 2].map((channel) => {
    const values = Uint8Array.from(pixels, (pixel) => image.data[pixel * BYTES_PER_PIXEL + channel]).sort();
    return values[values.length >> 1];
  });
}

function formatColor(channels: number[]): string {
  return `#${Buffer.from(channels.map(Math.round)).toString('hex')}`;
}
