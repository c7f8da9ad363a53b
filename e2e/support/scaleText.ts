/** Runs in the page before the app, and multiplies every font size and line height by `fontScale`. Icons keep their size. */
function scaleStyles(fontScale) {
  const scaleLength = length => `calc(${length} * ${fontScale})`;
  const {insertRule} = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
    const scaledRule = rule.replace(/(?<=(font-size|line-height):\s*)[\d.]+px/g, scaleLength);
    return insertRule.call(this, scaledRule, index);
  };

  // Text does not shrink beside its siblings on a device, so a browser would hide the overflow that large text causes.
  const deviceTextRules = new CSSStyleSheet();
  deviceTextRules.replaceSync(':where(div[dir="auto"], h1) {flex-shrink: 0; max-width: 100%}');
  document.adoptedStyleSheets = [deviceTextRules];

  const originalLengthPattern = /^[\d.]+px$/;
  const scaleInlineStyle = ({style}) => {
    if (style.fontFamily.includes('MaterialDesignIcons')) {
      return;
    }
    for (const property of ['fontSize', 'lineHeight'].filter(name => originalLengthPattern.test(style[name]))) {
      style[property] = scaleLength(style[property]);
    }
  };
  new MutationObserver(() => document.querySelectorAll('[style*="font-size"]').forEach(scaleInlineStyle)).observe(
    document,
    {subtree: true, childList: true, attributeFilter: ['style']},
  );
}

/** Simulates a device's text size setting. A browser has none, and react-native-web always reports a scale of 1. */
export async function scaleText(page, fontScale) {
  await page.addInitScript(scaleStyles, fontScale);
  await page.route('/index.js', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}
