import type { Page } from '@playwright/test';

interface Look {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textSize: string;
}

export const LOOKS = {
  light: { width: 390, height: 844, colorScheme: 'light', textSize: '100%' },
  'small-dark': { width: 320, height: 640, colorScheme: 'dark', textSize: '100%' },
  'large-text': { width: 360, height: 800, colorScheme: 'light', textSize: '200%' },
} satisfies Record<string, Look>;

/** Changes the open page, which costs far less than reaching the screen again. */
export async function wear(page: Page, { width, height, colorScheme, textSize }: Look): Promise<void> {
  await page.evaluate(`document.documentElement.style.fontSize = '${textSize}'`);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate('new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))');
}
