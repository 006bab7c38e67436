import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildProject, buildTrack } from '../../../test/builders/scenes';
import { renderComponent } from '../../../test/components/render-component';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { createApplication } from '../../app/create-application';
import { ApplicationContext } from '../../app/useApplication';
import { ToastProvider } from '../../components/toast/ToastProvider';
import { DrawingEditor } from '../../drawing/document/drawing-editor';
import { createPropLayer, createSceneLayer } from '../../project/create-node';
import { createScene } from '../../project/create-project';
import { MAX_LAYER_COUNT } from '../../project/limits';
import type { SceneNode } from '../../project/schema/scene';
import type { RouteParameters } from '../../types/routes';
import { DrawScreen } from './DrawScreen';

const Stack = createNativeStackNavigator<RouteParameters>();
const SKY = createSceneLayer('Sky', '16:9');
const KEYED_SUN = {
  ...createSceneLayer('Sun', '16:9'),
  transformTrack: buildTrack({ 0: SKY.transformTrack.constantValue }),
};

// With a cold cache, the first render waits for Babel to transform React Native.
jest.setTimeout(180_000);
// The autosave timer never fires, so only an explicit flush saves.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

function flushPromises() {
  return act(() => new Promise<void>(resolve => setImmediate(resolve)));
}

async function renderScreen(
  nodes: SceneNode[],
  params: RouteParameters['Draw'],
) {
  const application = await createApplication(createFakeServices());
  const { projects } = application.storage;
  const project = buildProject({
    ...createScene(24, { kind: 'color', color: '#000000' }),
    nodes,
  });
  await projects.createProject(project);
  await application.workspace.openProject(project.id);
  renderComponent(
    <ApplicationContext value={application}>
      <ToastProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Draw"
              component={DrawScreen}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </ToastProvider>
    </ApplicationContext>,
  );
  await flushPromises();
  return {
    readSavedScene: async () =>
      (await projects.readProject(project.id)).items[0].content,
  };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

async function moveToBackground() {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );
  await flushPromises();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('moving to the background saves finished edits while another edit runs', async () => {
  const { readSavedScene } = await renderScreen([SKY], {
    kind: 'sceneLayer',
    layerId: SKY.id,
  });
  await pressButton('Layers');
  await pressButton('Hide Sky');
  jest
    .spyOn(DrawingEditor.prototype, 'waitForEdits')
    .mockReturnValueOnce(new Promise(() => {}));
  await moveToBackground();
  expect(await readSavedScene()).toMatchObject({ nodes: [{ visible: false }] });
});

test.each(['character', 'sceneLayer'] as const)(
  'a full scene refuses a new %s',
  async kind => {
    const props = Array.from({ length: MAX_LAYER_COUNT }, () =>
      createPropLayer('Ball', 'ball', { x: 0, y: 0 }),
    );
    await renderScreen(props, { kind });
    expect(screen.getByText('This scene is full')).toBeOnTheScreen();
  },
);

test.each([
  ['Cancel', [SKY, KEYED_SUN]],
  ['Delete', [SKY]],
])(
  'deleting a layer with keyframes follows the answer %s',
  async (answer, expectedNodes) => {
    const { readSavedScene } = await renderScreen([SKY, KEYED_SUN], {
      kind: 'sceneLayer',
      layerId: KEYED_SUN.id,
    });
    await pressButton('Layers');
    await pressButton('Delete layer');
    await pressButton(answer);
    await moveToBackground();
    expect(await readSavedScene()).toMatchObject({ nodes: expectedNodes });
  },
);
