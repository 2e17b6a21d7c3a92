import type { Page } from '@playwright/test';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';
import { fr } from '@/i18n/fr';
import type { Language } from '@/i18n/languages';

import { flattenMessages } from '../../tests/helpers/flattenMessages';

const CATALOGS = { en, fr, de };
const NUMBER_PATTERN = /\{\{\w+, number\}\}|\d([\d\s.,]*\d)?/g;

interface ClippedText {
  text: string;
  fault: string;
}

/** Runs in the page, so it cannot reference this module. */
function findClippedTexts(): ClippedText[] {
  const roles = [
    'alert',
    'button',
    'checkbox',
    'heading',
    'link',
    'radio',
    'status',
    'switch',
    'tab',
  ];
  const controlSelector = roles.map((role) => `[role="${role}"]`).join();
  const tolerancePx = 1;

  const hasBrokenWord = (node: Text): boolean =>
    [...node.data.matchAll(/\p{L}+/gu)].some((word) => {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
    });

  const getFault = (node: Text, element: Element, control: Element): string | null => {
    const bounds = element.getBoundingClientRect();
    const controlBounds = control.getBoundingClientRect();
    // Glyphs can be taller than their line, so only a hidden line counts.
    const halfLineHeight = parseFloat(getComputedStyle(element).fontSize) / 2;
    if (element.scrollWidth > element.clientWidth) return 'cut off';
    if (element.scrollHeight > element.clientHeight + halfLineHeight) return 'cut off';
    if (bounds.left < controlBounds.left - tolerancePx) return 'outside its control';
    if (bounds.right > controlBounds.right + tolerancePx) return 'outside its control';
    return hasBrokenWord(node) ? 'word broken across lines' : null;
  };

  const clippedTexts: ClippedText[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
    const element = node.parentElement;
    const control = element?.closest(controlSelector);
    if (!element || !control || !element.checkVisibility()) continue;
    const fault = getFault(node, element, control);
    if (fault) clippedTexts.push({ text: node.data, fault });
  }
  return clippedTexts;
}

/**
 * Reports the catalogue messages that do not fit their control, heading, error or toast. Text that
 * contains the user's own data, such as an item title, may be truncated and is not reported.
 */
export async function findClippedMessages(page: Page, language: Language): Promise<string[]> {
  const maskNumbers = (text: string): string => text.replace(NUMBER_PATTERN, '0');
  const messages = new Set([...flattenMessages(CATALOGS[language]).values()].map(maskNumbers));
  const clippedTexts = await page.evaluate(findClippedTexts);
  return clippedTexts
    .filter(({ text }) => messages.has(maskNumbers(text)))
    .map(({ text, fault }) => `${fault}: ${text}`);
}
