const CSS_RULES = [
  // On the web, React Navigation sets its header titles in the desktop's own font.
  'h1 { font-family: Roboto, system-ui !important }',
  // A native header truncates its title before the buttons; the web header assumes one button.
  ':has(> h1) { flex-shrink: 1 !important }',
  ':has(> h1) + *, :has(+ * > h1) { min-width: auto !important }',
  // Yoga shrinks a text below the width of its longest word; CSS does not by default.
  ':where([dir=auto]) { min-width: 0 }',
  // react-native-web ignores `thumbColor` while a Switch is on.
  ':has(+ input[role=switch]:checked) { background: #f0f4f8 !important }',
];

/** Corrects the differences between react-native-web's layout and a phone's. */
export function applyAndroidAppearance(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(CSS_RULES.join('\n'));
  document.adoptedStyleSheets.push(styleSheet);
}
