import { listLayerNames } from '../builders/stored-projects';
import { Simulation } from './simulation';
import type { TestDevice } from './test-device';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

function readProjects({ storage }: TestDevice) {
  const ids = storage.projects.store
    .getState()
    .summaries.map(summary => summary.id);
  return Promise.all(ids.sort().map(id => storage.projects.readProject(id)));
}

jest.useFakeTimers();
// Jest maps 100 stack frames to their source for each error response, which is slow.
Error.stackTraceLimit = 3;

test.each(SEEDS)(
  'seed %i: the devices converge with every edit that was not deleted',
  async seed => {
    const simulation = new Simulation(seed);
    const devices = await simulation.runSimulation();

    const projectsByDevice = await Promise.all(devices.map(readProjects));
    const layerNames = projectsByDevice[0].flatMap(listLayerNames);
    expect(
      new Set(projectsByDevice.map(projects => JSON.stringify(projects))).size,
    ).toBe(1);
    expect(
      [...simulation.expectedLayerNames].filter(
        name => !layerNames.includes(name),
      ),
    ).toEqual([]);
  },
);
