import { isHiddenFromAccessibility } from '@testing-library/react-native';

// The platform supplies these roles.
const IMPLICIT_ROLES = { TextInput: 'textbox', RCTSwitch: 'switch' };

function isControl({ type, props }) {
  // Pressable passes `onClick` to its host view; a pressable Text keeps `onPress`.
  return typeof type === 'string' && (type in IMPLICIT_ROLES || props.onClick || props.onPress);
}

function getVisibleText(node) {
  if (typeof node === 'string') return node;
  return isHiddenFromAccessibility(node) ? '' : node.children.map(getVisibleText).join('');
}

function describeControl(element) {
  const { type, props } = element;
  return {
    role: props.role ?? props.accessibilityRole ?? IMPLICIT_ROLES[type] ?? null,
    label: (props['aria-label'] ?? props.accessibilityLabel ?? getVisibleText(element)).trim(),
  };
}

/** Returns `{ role, label }` for each control under `rootElement` that lacks either. */
export function findInaccessibleControls(rootElement) {
  return rootElement
    .findAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map(describeControl)
    .filter(({ role, label }) => role === null || label === '');
}
