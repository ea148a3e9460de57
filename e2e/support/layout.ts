import type { Page } from '@playwright/test';

/** Text and controls that stick out of their box, or are cut off by one. An ellipsis that leaves something to read is allowed. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const faults = new Set<string>();
    const pen = document.createElement('canvas').getContext('2d')!;
    const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    for (const node of front.querySelectorAll<HTMLElement>('[dir], [role], input, textarea')) {
      const style = getComputedStyle(node);
      if (!node.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
      if (node.closest('[aria-hidden=true], [role=progressbar]') || style.display === 'inline') continue;
      const isText = node.matches('[dir]:not(input, textarea)');
      const words = node.ariaLabel ?? node.innerText;
      if (!words) continue;
      const report = (fault: string) => faults.add(`${fault}: ${words.slice(0, 40)}`);
      const box = node.getBoundingClientRect();
      const em = parseFloat(style.fontSize);
      const shortened = style.textOverflow === 'ellipsis';
      const overflows =
        node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + em / 2;
      if (isText && overflows && !shortened) report('overflows');
      const wraps = box.height > 1.9 * parseFloat(style.lineHeight);
      if (isText && words.length > 3 && box.width < 2.5 * em && (wraps || (overflows && shortened)))
        report('squeezed');

      if (node instanceof HTMLInputElement && !node.value) {
        pen.font = style.font;
        if (pen.measureText(node.placeholder).width > node.clientWidth) report('placeholder cut off');
      }

      let scrolls = false;
      for (let parent = node.parentElement; parent; parent = parent.parentElement) {
        const { overflowY, display } = getComputedStyle(parent);
        const outer = parent.getBoundingClientRect();
        if (display === 'contents') continue;
        // Some controls reach a little into the padding round them.
        const slack = isText || overflowY !== 'visible' ? 1 : 13;
        if (box.left < outer.left - slack - 5 || box.right > outer.right + slack + 5) report('sticks out');
        scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
        if (overflowY === 'auto' && outer.height < 44) report('no room to scroll');
        const cuts = !scrolls && overflowY === 'hidden';
        if (cuts && (box.top < outer.top - 1 || box.bottom > outer.bottom + 1)) report('cut off');
        if (parent === front) break;
      }
    }
    return [...faults];
  });
