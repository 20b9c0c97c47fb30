import { fireEventAsync, isHiddenFromAccessibility } from '@testing-library/react-native';

// The system draws the title and the back button, so they are props and not elements.
function getVisibleHeader(app) {
  return app.container
    .findAllByType('RNSScreenStackHeaderConfig')
    .findLast((header) => !header.props.hidden && !isHiddenFromAccessibility(header));
}

/** Returns `null` when the top screen has no native header. */
export function getHeaderTitle(app) {
  return getVisibleHeader(app)?.props.title ?? null;
}

export async function pressBackButton(app) {
  const header = getVisibleHeader(app);
  if (!header) throw new Error('The top screen has no native header');
  await fireEventAsync(header, 'headerBackButtonClicked');
}
