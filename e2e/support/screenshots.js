import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { createInstance } from 'i18next';
import { en } from '../../src/i18n/en';
import { id } from '../../src/i18n/id';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const variants = {
  light: { language: 'en', options: {} },
  dark: { language: 'en', options: { colorScheme: 'dark' } },
  small: {
    language: 'id',
    options: { locale: 'id-ID', viewport: { width: 320, height: 640 } },
  },
};

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, id: { translation: id } },
  interpolation: { escapeValue: false },
});

function defineCaptureTest(variant, title, run) {
  const { language, options } = variants[variant];
  test.describe(variant, () => {
    test.use(options);
    test(title, async ({ page }) => {
      async function capture(name) {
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
      await run({
        page,
        capture,
        t: i18n.getFixedT(language),
        language,
        isSmall: variant === 'small',
      });
    });
  });
}

/** Runs `run` light, dark, and in Indonesian at 320×640, where `isSmall` asks for long names and notes. */
export function captureInEachVariant(title, run) {
  Object.keys(variants).forEach(variant =>
    defineCaptureTest(variant, title, run),
  );
}

/** Runs `run` once, for loading, empty, error and offline states. */
export function captureInLightVariant(title, run) {
  defineCaptureTest('light', title, run);
}
