import { Profiler } from 'react';
import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { getModel, getScenario } from '../../../../../src/modules/catalog/catalog';
import { PracticeScene } from '../../../../../src/screens/practice/scene/PracticeScene';
import { getExtinguisherArt, getFireArt } from '../../../../../src/screens/practice/scene/sceneArt';
import { getScreenFireFrame } from '../../../../../src/screens/practice/scene/sceneLayout';

jest.useFakeTimers();

const VIEWPORT = { width: 390, height: 844 };
// A run may animate 40 views. The gauges and controls take 12, and spatial tracking takes 1.
const MAX_ANIMATED_VIEW_COUNT = 27;

function createSceneProps({ scenarioId = 'officeSmall1', modelId = 'abc10lb', environment = 'screen', ...props } = {}) {
  const scenario = getScenario(scenarioId);
  const model = getModel(modelId);
  return {
    scenario,
    model,
    environment,
    images: {
      fire: getFireArt(scenario.classCode, environment),
      extinguisher: getExtinguisherArt(model, scenario.classCode),
    },
    viewport: VIEWPORT,
    fireFrame: makeMutable(getScreenFireFrame(VIEWPORT)),
    runValues: {
      intensity: makeMutable(scenario.startIntensity),
      aimPoint: makeMutable({ x: 0, y: 0 }),
      isDischarging: makeMutable(false),
      chargeRatio: makeMutable(1),
    },
    consequence: null,
    isAnimating: true,
    ...props,
  };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Under Jest, Reanimated gives each host view that it animates a jestAnimatedStyle prop. */
function getAnimatedStyles() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && 'jestAnimatedStyle' in node.props).map(
    (node) => getAnimatedStyle(node),
  );
}

function countChangedStyles(durationMs) {
  const stylesBefore = getAnimatedStyles().map((style) => JSON.stringify(style));
  advanceTime(durationMs);
  return getAnimatedStyles().filter((style, index) => JSON.stringify(style) !== stylesBefore[index]).length;
}

// A developing fire has the most views, and these models add each kind of optional view to it.
test.each([
  ['officeSpreading', 'foam9l', null],
  ['garageSpreading', 'water9l', 'dangerousAgent'],
  ['electricalSpreading', 'foam9l', 'dangerousAgent'],
  ['shopSpreading', 'abc10lb', 'dangerousAgent'],
  ['kitchenSpreading', 'bc10lb', 'fireGrew'],
])('%s with %s and consequence %s animates at most 27 views', (scenarioId, modelId, consequence) => {
  render(<PracticeScene {...createSceneProps({ scenarioId, modelId, consequence })} />);
  expect(getAnimatedStyles().length).toBeGreaterThan(0);
  expect(getAnimatedStyles().length).toBeLessThanOrEqual(MAX_ANIMATED_VIEW_COUNT);
});

test('aiming, discharging and putting the fire out cause no React render', () => {
  const props = createSceneProps();
  const handleRender = jest.fn();
  render(
    <Profiler id="scene" onRender={handleRender}>
      <PracticeScene {...props} />
    </Profiler>,
  );
  advanceTime(100);
  handleRender.mockClear();

  props.runValues.isDischarging.set(true);
  props.runValues.aimPoint.set({ x: 0.4, y: 0.1 });
  props.runValues.intensity.set(0);

  expect(countChangedStyles(1000)).toBeGreaterThan(15);
  expect(handleRender).not.toHaveBeenCalled();
});

test('an idle fire updates only its three flames, smoke, embers, glow and firelight', () => {
  render(<PracticeScene {...createSceneProps()} />);
  advanceTime(100);
  expect(countChangedStyles(500)).toBe(7);
});

test('nothing moves once isAnimating is false', () => {
  const props = createSceneProps();
  render(<PracticeScene {...props} />);
  advanceTime(100);
  screen.rerender(<PracticeScene {...props} isAnimating={false} />);
  advanceTime(100);
  expect(countChangedStyles(500)).toBe(0);
});

test("a fire outside the camera's view is hidden", () => {
  const props = createSceneProps({ environment: 'spatial' });
  render(<PracticeScene {...props} />);
  props.fireFrame.set({ x: 0, y: 0, width: 0, isVisible: false });
  advanceTime(100);
  const [anchorStyle] = getAnimatedStyles();
  expect(anchorStyle.opacity).toBe(0);
});

test('a missing aimPoint leaves every style finite', () => {
  const props = createSceneProps();
  render(<PracticeScene {...props} />);
  props.runValues.aimPoint.set(null);
  props.runValues.isDischarging.set(true);
  advanceTime(300);
  expect(JSON.stringify(getAnimatedStyles())).not.toMatch(/null|NaN/);
});
