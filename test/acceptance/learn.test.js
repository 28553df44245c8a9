import { screen, within } from '@testing-library/react-native';
import { agents, fireClasses, getAgent } from '../../src/modules/catalog/catalog';
import lessons from '../../src/modules/catalog/data/lessons.json';
import { getHeading, pressControl, renderApp } from '../support/renderApp';

const SPLASH_WARNING = 'The blast can splash burning oil.';

describe('acceptance check 2', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('ABC dry chemical');
  });

  test('ABC dry chemical lists classes A, B and C as the ones that it covers', () => {
    const coveredClasses = screen.getByLabelText('Classes it covers');
    const labels = within(coveredClasses)
      .getAllByLabelText(/^Class /)
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Class A', 'Class B', 'Class C']);
  });

  test.each([
    ['Applications', 'The general-purpose choice for homes, offices and workshops.'],
    ['Restrictions', 'Never on burning metal.'],
    ['Precautions', 'The cloud is hard to see through and irritates the airways.'],
  ])('ABC dry chemical shows its %s', (heading, expectedPoint) => {
    expect(getHeading(heading)).toBeOnTheScreen();
    expect(screen.getByText(expectedPoint)).toBeOnTheScreen();
  });
});

test('the Learn tab lists every class with its fuels and rated agents', async () => {
  await renderApp();
  expect(fireClasses.filter(({ shortFuels }) => !screen.queryByText(shortFuels.en))).toEqual([]);
  expect(screen.getByRole('button', { name: 'Flammable liquids' })).toHaveTextContent(/Foam · ABC · BC · CO₂/);
});

test('the Learn tab lists every agent', async () => {
  await renderApp();
  expect(agents.filter(({ name }) => !screen.queryByText(name.en))).toEqual([]);
});

describe('class detail', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Cooking oils and fats');
  });

  test('says why a dangerous agent is dangerous', () => {
    expect(screen.getByLabelText('Dangerous: never use')).toHaveTextContent(/Water sinks, flashes to steam/);
  });

  test('shows the splash warning for each of ABC, BC and CO2 on class K', () => {
    expect(screen.getAllByText(SPLASH_WARNING)).toHaveLength(3);
  });

  test('leads into practice for that class', async () => {
    await pressControl('Practice class K');
    expect(screen.getByText('Pan of oil on the range')).toBeOnTheScreen();
  });

  test('links to the agent that works', async () => {
    await pressControl('Wet chemical');
    expect(screen.getByText(getAgent('wetChemical').howItWorks.en)).toBeOnTheScreen();
  });
});

describe('the comparison table', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Compare agents');
  });

  test('has 35 cells', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(35);
  });

  test('gives the reason and the warning of the pressed cell', async () => {
    await pressControl('Carbon dioxide is not rated for class K', 'radio');
    expect(screen.getByText(/CO₂ drifts away/)).toBeOnTheScreen();
    expect(screen.getByText(SPLASH_WARNING)).toBeOnTheScreen();
  });
});

test.each(lessons)('the $id lesson shows all of its section headings', async ({ title, sections }) => {
  await renderApp({ settings: { language: 'es' } });
  await pressControl(title.es);
  const expectedHeadings = [title, ...sections.flatMap(({ heading }) => heading ?? [])].map(({ es }) => es);
  expect(expectedHeadings.filter((name) => !screen.queryByRole('heading', { name }))).toEqual([]);
});

test('"Start here" leads from when to get out through the classes and PASS to a Guided run', async () => {
  await renderApp();
  await pressControl('Step 1: When to get out');
  await pressControl('Next: the five classes');
  await pressControl('Next: the PASS method');
  await pressControl('Next: try a guided run');
  expect(getHeading(/Guided/)).toBeOnTheScreen();
});

test('the regional note in Spanish says that class C in Spain means gases', async () => {
  await renderApp({ settings: { language: 'es' } });
  await pressControl('Nota regional');
  expect(screen.getByText(/En España, la clase C significa gases/)).toBeOnTheScreen();
});

test('the link back from the Viewer returns to the agent without growing the stack', async () => {
  await renderApp();
  await pressControl('Carbon dioxide');
  await pressControl('See its extinguisher in 3D');
  await pressControl('About this agent');
  await pressControl('Back');
  expect(getHeading('Start here')).toBeOnTheScreen();
});
