import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { getTranslator } from './translations';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const variants = {
  light: { language: 'en', options: {} },
  dark: { language: 'en', options: { colorScheme: 'dark' } },
  small: {
    language: 'id',
    options: { locale: 'id-ID', viewport: { width: 320, height: 640 } },
  },
};

function defineCaptureTest(variant, title, runTest) {
  const { language, options } = variants[variant];
  test.describe(variant, () => {
    test.use(options);
    test(title, async ({ page }) => {
      async function captureScreen(name) {
        await page.screenshot({
          path: `screenshots/${name}.${variant}.png`,
          animations: 'disabled',
        });
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_TAGS)
          .setLegacyMode()
          .analyze();
        const findings = violations.flatMap(violation =>
          violation.nodes.map(node => `${violation.id}: ${node.html}`),
        );
        expect
          .soft(findings, `accessibility violations on ${name}`)
          .toEqual([]);
      }
      await runTest({
        page,
        captureScreen,
        t: getTranslator(language),
        language,
        isSmall: variant === 'small',
      });
    });
  });
}

/** Runs `runTest` light, dark, and in Indonesian at 320×640, where `isSmall` asks for long names and notes. */
export function captureInEachVariant(title, runTest) {
  Object.keys(variants).forEach(variant =>
    defineCaptureTest(variant, title, runTest),
  );
}

/** Runs `runTest` once, for loading, empty, error and offline states. */
export function captureInLightVariant(title, runTest) {
  defineCaptureTest('light', title, runTest);
}
