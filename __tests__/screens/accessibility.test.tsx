import { renderAsync } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Pressable, Text, TextInput, View } from 'react-native';

import { TabBar } from '../../src/navigation/TabBar';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import { Icon } from '../../src/ui/Icon';
import { findInaccessibleControls } from '../support/accessibility/findInaccessibleControls';
import { SCREEN_RENDERERS } from '../support/accessibility/screenRenderers';
import { mockKeyDerivation } from '../support/mockKeyDerivation';
import { renderHome } from '../support/renderHome';

const coveredScreenNames = SCREEN_RENDERERS.map(([screenName]) => screenName);

it.each(SCREEN_RENDERERS)(
  'gives each control on %s a role and a label',
  async (screenName, renderScreen, expectedText) => {
    mockKeyDerivation();

    const app = await renderScreen();
    await app.findByText(expectedText);

    expect(app.container.findAll(({ type }) => type.name === `${screenName}Screen`)).toHaveLength(
      1,
    );
    expect(findInaccessibleControls(app.container)).toEqual([]);
  },
);

describe('SCREEN_RENDERERS', () => {
  it('covers every registered route', async () => {
    const { container } = await renderHome();

    const stackRouteNames = container
      .findByType(TabNavigator)
      .props.navigation.getState().routeNames;
    const tabRouteNames = container.findByType(TabBar).props.state.routeNames;

    expect(['Tabs', ...coveredScreenNames]).toEqual(
      expect.arrayContaining([...stackRouteNames, ...tabRouteNames]),
    );
  });

  it('covers every file in src/screens', () => {
    const screenNames = readdirSync(path.join(__dirname, '../../src/screens'), { recursive: true })
      .filter((filePath) => filePath.endsWith('.tsx'))
      .map((filePath) => path.basename(filePath, 'Screen.tsx'));

    expect(new Set(coveredScreenNames)).toEqual(new Set(screenNames));
  });
});

describe('findInaccessibleControls', () => {
  it.each([
    [
      'a pressable without a role',
      () => (
        <Pressable>
          <Text>Save</Text>
        </Pressable>
      ),
      { role: null, label: 'Save' },
    ],
    [
      'an icon button without a label',
      () => (
        <Pressable role="button">
          <Icon name="add" />
        </Pressable>
      ),
      { role: 'button', label: '' },
    ],
    ['a text input without a label', () => <TextInput />, { role: 'textbox', label: '' }],
  ])('reports %s', async (_description, Control, expectedControl) => {
    const { root } = await renderAsync(
      <View>
        <Control />
      </View>,
    );

    expect(findInaccessibleControls(root)).toEqual([expectedControl]);
  });
});
