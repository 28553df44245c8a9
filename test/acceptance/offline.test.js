import { screen } from '@testing-library/react-native';
import { getAgent, getModel } from '../../src/modules/catalog/catalog';
import { startRun, sweepUntilResult } from '../support/practiceDriver';
import { pressControl, renderApp } from '../support/renderApp';
import { buildPracticeAttempt } from '../support/storedAttempts';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const originalApiByName = Object.fromEntries(NETWORK_API_NAMES.map((name) => [name, globalThis[name]]));

function getRemoteImageSources() {
  const sources = screen.UNSAFE_root.findAll(({ props }) => props.source !== undefined).map(
    ({ props }) => props.source,
  );
  return sources.map((source) => JSON.stringify(source)).filter((text) => /https?:/.test(text));
}

// Airplane mode: every network API throws. Each test also fails if one was called or if a picture is remote.
describe('acceptance check 9', () => {
  let calledApiNames;

  beforeEach(() => {
    calledApiNames = [];
    for (const name of NETWORK_API_NAMES) {
      globalThis[name] = function failNetworkCall() {
        calledApiNames.push(name);
        throw new TypeError('Network request failed');
      };
    }
  });

  afterEach(() => {
    Object.assign(globalThis, originalApiByName);
    expect(calledApiNames).toEqual([]);
    expect(getRemoteImageSources()).toEqual([]);
  });

  test('Learn opens an agent', async () => {
    await renderApp();
    await pressControl(new RegExp(`^${getAgent('wetChemical').name.en}`));
    expect(screen.getByText(getAgent('wetChemical').howItWorks.en)).toBeOnTheScreen();
  });

  test('Equipment opens the Viewer', async () => {
    await renderApp();
    await pressControl('Equipment', 'tab');
    await pressControl(getModel('carbonDioxide10lb').name.en);
    expect(screen.getByText('Exploded')).toBeOnTheScreen();
  });

  test('Practice plays a run to its result', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'garageSmall1', modelId: 'abc10lb' });
    await sweepUntilResult();
    expect(screen.getByText('Extinguished')).toBeOnTheScreen();
  });

  test('History opens an attempt', async () => {
    await renderApp({ attempts: [buildPracticeAttempt()] });
    await pressControl('History', 'tab');
    await pressControl(/^Extinguished/);
    expect(screen.getByText('This is not a certification.')).toBeOnTheScreen();
  });
});
