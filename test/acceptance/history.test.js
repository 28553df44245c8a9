import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { getScenario } from '../../src/modules/catalog/catalog';
import { setAppState } from '../support/deviceEvents';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import {
  buildExerciseAttempt,
  buildPracticeAttempt,
  buildPracticeAttempts,
  buildWithdrawalAttempt,
} from '../support/storedAttempts';
import { createStoredValues } from '../support/storedValues';

const EMPTY_STATE_TITLE = 'No sessions yet — try a practice run.';

// The test clock starts on 2027-01-10 at 15:00 local time.
const toStartedAt = (localDateTime) => new Date(localDateTime).toISOString();

async function openHistory(options) {
  const services = await renderApp(options);
  await pressControl('History', 'tab');
  return services;
}

function createStorageWithAttempts(storedText) {
  return createMemoryStorage({ ...createStoredValues(), attempts: storedText });
}

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /Score \d+ out of 100|\d+ decisions/ })
    .map((row) => row.props.accessibilityLabel.replaceAll(/\s/g, ' '));
}

function getRowScores() {
  return getRowLabels().map((label) => Number(label.match(/Score (\d+)/)[1]));
}

async function clearHistory() {
  await pressControl('Clear history');
  await pressControl('Clear all sessions');
}

describe('acceptance check 11', () => {
  test('clearing three attempts shows the empty state', async () => {
    await openHistory({ attempts: buildPracticeAttempts(3) });
    expect(getRowLabels()).toHaveLength(3);

    await clearHistory();

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
    expect(getRowLabels()).toEqual([]);
  });

  test('cleared attempts are still gone after a relaunch', async () => {
    const services = await openHistory({ attempts: buildPracticeAttempts(3) });
    await clearHistory();

    await relaunchApp(services);
    await pressControl('History', 'tab');

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
    expect(services.storage.getStoredValue('attempts')).toBeNull();
  });
});

describe('"Clear history"', () => {
  test('says that it cannot be undone', async () => {
    await openHistory({ attempts: buildPracticeAttempts(1) });
    await pressControl('Clear history');
    expect(screen.getByText(/It cannot be undone/)).toBeOnTheScreen();
  });

  test('deletes nothing when it is canceled', async () => {
    await openHistory({ attempts: buildPracticeAttempts(3) });
    await pressControl('Clear history');
    await pressControl('Cancel');
    expect(getRowLabels()).toHaveLength(3);
  });

  test('reports a removal that fails and keeps the attempts', async () => {
    const { storage } = await openHistory({ attempts: buildPracticeAttempts(3) });
    storage.setFailing('removeItem');

    await clearHistory();

    expect(screen.getByText(/Your history could not be cleared/)).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(getRowLabels()).toHaveLength(3);
  });

  test('removes the key once on a double tap', async () => {
    const { storage } = await openHistory({ attempts: buildPracticeAttempts(1) });
    const removeItem = jest.spyOn(storage, 'removeItem');
    storage.setInterceptor(() => new Promise((resolve) => setTimeout(resolve, 200)));

    await clearHistory();
    await pressControl('Clear all sessions');
    await advanceTime(1000);

    expect(removeItem).toHaveBeenCalledTimes(1);
  });
});

describe('a row', () => {
  const startedAt = toStartedAt('2027-01-10T14:06');
  const tenAnswers = Object.fromEntries(Array.from({ length: 10 }, (_, index) => [`question${index}`, 'water']));

  test.each([
    [
      'a passed assessment',
      buildPracticeAttempt({ mode: 'assessment', score: 80 }),
      'Extinguished, Class A, Assessment, 2:06 PM, Score 80 out of 100, Passed practice assessment',
    ],
    [
      'an assessment below 80',
      buildPracticeAttempt({ mode: 'assessment', score: 79 }),
      'Extinguished, Class A, Assessment, 2:06 PM, Score 79 out of 100',
    ],
    ['a Guided run above 80', buildPracticeAttempt(), 'Extinguished, Class A, Guided, 2:06 PM, Score 92 out of 100'],
    ['a withdrawal', buildWithdrawalAttempt(), 'Withdrew correctly, Class A, Guided, 2:06 PM, 30 / 30 decisions'],
    [
      'an exercise',
      buildExerciseAttempt({ agentIdByQuestionId: tenAnswers }),
      'Selection exercise, 9 of 10 correct, 2:06 PM, Score 90 out of 100',
    ],
    [
      'an attempt whose ids this release does not know',
      buildPracticeAttempt({ mode: 'timed', outcome: 'reignited', scenarioId: 'warehouseSmall1', modelId: 'halotron' }),
      'Session, 2:06 PM, Score 92 out of 100',
    ],
  ])('describes %s', async (_, attempt, expectedLabel) => {
    await openHistory({ attempts: [{ ...attempt, startedAt }] });
    expect(getRowLabels()).toEqual([expectedLabel]);
  });

  test('opens the detail of its own attempt', async () => {
    await openHistory({
      attempts: [buildPracticeAttempt(), buildPracticeAttempt({ id: 'kitchen', scenarioId: 'kitchenSmall1' })],
    });

    await pressControl(/^Extinguished, Class K/);

    expect(screen.getByText(new RegExp(getScenario('kitchenSmall1').title.en))).toBeOnTheScreen();
  });
});

describe('day headings', () => {
  const getDayHeadings = () =>
    screen.getAllByRole('heading', { name: /^(Today|Yesterday|\w+ \d+, \d+)$/ }).map(({ props }) => props.children);

  test('each day has one heading, newest first', async () => {
    const localDateTimes = ['2027-01-10T09:00', '2027-01-10T00:00', '2027-01-09T23:59', '2027-01-08T12:00'];
    await openHistory({
      attempts: localDateTimes.map((dateTime) =>
        buildPracticeAttempt({ id: dateTime, startedAt: toStartedAt(dateTime) }),
      ),
    });

    expect(getDayHeadings()).toEqual(['Today', 'Yesterday', 'January 8, 2027']);
  });

  test('"Today" becomes "Yesterday" when the app returns on the next day', async () => {
    await openHistory({ attempts: [buildPracticeAttempt({ startedAt: toStartedAt('2027-01-10T09:00') })] });

    jest.setSystemTime(new Date('2027-01-11T08:00'));
    await setAppState('active');
    jest.setSystemTime(new Date('2027-01-10T15:00'));

    expect(getDayHeadings()).toEqual(['Yesterday']);
  });
});

describe('filters and the chart', () => {
  const attempts = [
    buildPracticeAttempt({ id: 'newest', mode: 'guided', score: 92 }),
    buildPracticeAttempt({ id: 'middle', mode: 'assessment', score: 85 }),
    buildPracticeAttempt({ id: 'oldest', mode: 'assessment', score: 61 }),
  ];

  test('a filter lists only its mode', async () => {
    await openHistory({ attempts });
    await pressControl('Assessment', 'radio');
    expect(getRowScores()).toEqual([85, 61]);
  });

  test('the chart follows the filter and has a text equivalent', async () => {
    await openHistory({ attempts });
    await pressControl('Assessment', 'radio');
    expect(screen.getByRole('heading', { name: 'Last 2 assessments' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Scores from oldest to newest: 61, 85.')).toBeOnTheScreen();
  });

  test('a filter with no attempts has its own empty state', async () => {
    await openHistory({ attempts });
    await pressControl('Free', 'radio');
    expect(screen.getByText('No free runs yet')).toBeOnTheScreen();
  });

  test('"Show all sessions" leaves an empty filter', async () => {
    await openHistory({ attempts });
    await pressControl('Exercises', 'radio');
    await pressControl('Show all sessions');
    expect(getRowScores()).toEqual([92, 85, 61]);
  });
});

test('the empty state leads to Practice', async () => {
  await openHistory();
  await pressControl('Go to Practice');
  expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
});

test('the list ends by saying how many sessions are kept', async () => {
  await openHistory({ attempts: buildPracticeAttempts(1) });
  expect(screen.getByText('History keeps your newest 2,000 sessions.')).toBeOnTheScreen();
});

test.each([
  ['truncated JSON', '[{"id":"a","type":"prac', []],
  ['JSON of the wrong type', '{"attempts":[]}', []],
  ['a malformed record', JSON.stringify([{ id: 'broken', score: 'high' }, buildPracticeAttempt()]), [92]],
])('History opens on %s', async (_, storedText, expectedScores) => {
  await openHistory({ services: { storage: createStorageWithAttempts(storedText) } });
  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  expect(getRowScores()).toEqual(expectedScores);
});

describe('while the attempts are still being read', () => {
  function createStorageWithPendingAttempts() {
    const storage = createMemoryStorage(createStoredValues({ attempts: buildPracticeAttempts(3) }));
    storage.setInterceptor((_, key) => key === 'attempts' && new Promise(() => {}));
    return storage;
  }

  test('Home is already open', async () => {
    await renderApp({ services: { storage: createStorageWithPendingAttempts() } });
    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });

  test('History does not claim to be empty', async () => {
    await openHistory({ services: { storage: createStorageWithPendingAttempts() } });
    expect(screen.queryByText(EMPTY_STATE_TITLE)).toBeNull();
  });
});
