const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./fixtures');
const { TOUR } = require('./tour');

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({
      colorScheme,
      viewport: { width, height: 800 },
      reducedMotion: 'reduce',
    });

    for (const [part, walk] of Object.entries(TOUR)) {
      test(`axe finds nothing serious in ${part}`, async ({ page, user }) => {
        test.slow();
        const faults = [];
        await user.start('sample');
        await walk(user, async screen => {
          await page.waitForTimeout(200);
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .exclude('#outside')
            .analyze();
          for (const { id, impact, nodes } of violations) {
            if (impact === 'serious' || impact === 'critical') {
              faults.push(`${screen}: ${id}: ${nodes[0].html}`);
            }
          }
        });
        expect(faults).toEqual([]);
      });
    }
  });
}
