import { act, renderHook } from '@testing-library/react-native';
import { getModel, getScenario } from '../../../../../src/modules/catalog/catalog';
import { useSceneImages } from '../../../../../src/screens/practice/scene/useSceneImages';
import { ServicesContext } from '../../../../../src/services/ServicesContext';

const DECISION_PROPS = { scenario: getScenario('officeSmall1'), model: null, environment: 'screen' };
const RUN_PROPS = { ...DECISION_PROPS, model: getModel('abc10lb') };

/** Renders the hook on an images service whose loads stay pending until the test settles them. */
function renderSceneImages(initialProps) {
  const loads = [];
  const heldReferences = new Set();
  const images = {
    loadImages: (sources) => new Promise((resolve, reject) => loads.push({ sources, resolve, reject })),
    releaseImages: (references) => references.forEach((reference) => heldReferences.delete(reference)),
  };
  const wrapper = ({ children }) => <ServicesContext value={{ images }}>{children}</ServicesContext>;
  return {
    ...renderHook(useSceneImages, { initialProps, wrapper }),
    loads,
    heldReferences,
    finishLoad: (loadIndex) =>
      act(async () => {
        const references = loads[loadIndex].sources.map((source) => ({ decodedSource: source }));
        references.forEach((reference) => heldReferences.add(reference));
        loads[loadIndex].resolve(references);
      }),
    failLoad: (loadIndex) => act(async () => loads[loadIndex].reject(new Error('Out of memory'))),
  };
}

test('the images are decoded references once they are ready', async () => {
  const { result, finishLoad, heldReferences } = renderSceneImages(DECISION_PROPS);
  await finishLoad(0);
  expect(result.current.status).toBe('ready');
  expect(new Set(Object.values(result.current.images.fire).map(({ source }) => source))).toEqual(heldReferences);
});

test("the fire stays loaded while the chosen model's images load", async () => {
  const { result, rerender, finishLoad } = renderSceneImages(DECISION_PROPS);
  await finishLoad(0);
  const { fire } = result.current.images;
  rerender(RUN_PROPS);
  expect(result.current).toMatchObject({ status: 'loading', images: { fire, extinguisher: null } });
});

test('one failed load fails the scene', async () => {
  const { result, finishLoad, failLoad } = renderSceneImages(RUN_PROPS);
  await finishLoad(0);
  await failLoad(1);
  expect(result.current.status).toBe('failed');
});

test('a retry loads only what failed', async () => {
  const { result, loads, finishLoad, failLoad } = renderSceneImages(RUN_PROPS);
  await finishLoad(0);
  await failLoad(1);
  await act(async () => result.current.retryLoading());
  await finishLoad(2);
  expect(loads.slice(2).map(({ sources }) => sources)).toEqual([loads[1].sources]);
  expect(result.current.status).toBe('ready');
});

test('unmounting releases every image', async () => {
  const { unmount, finishLoad, heldReferences } = renderSceneImages(RUN_PROPS);
  await finishLoad(0);
  await finishLoad(1);
  await act(async () => unmount());
  expect(heldReferences.size).toBe(0);
});

test('images that finish loading after unmount are released', async () => {
  const { unmount, finishLoad, heldReferences } = renderSceneImages(DECISION_PROPS);
  unmount();
  await finishLoad(0);
  expect(heldReferences.size).toBe(0);
});

test('the room is released, and no longer given out, when the environment changes', async () => {
  const { result, rerender, finishLoad, heldReferences } = renderSceneImages(DECISION_PROPS);
  await finishLoad(0);
  await act(async () => rerender({ ...DECISION_PROPS, environment: 'spatial' }));
  expect(result.current.images.fire).toBeNull();
  expect(heldReferences.size).toBe(0);
});

test('returning to an environment before the other has loaded gives out no released image', async () => {
  const { result, rerender, finishLoad } = renderSceneImages(DECISION_PROPS);
  await finishLoad(0);
  await act(async () => rerender({ ...DECISION_PROPS, environment: 'spatial' }));
  await act(async () => rerender(DECISION_PROPS));
  expect(result.current).toMatchObject({ status: 'loading', images: { fire: null } });
});
