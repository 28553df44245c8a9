import { gradeAnswers, summarizeByClass } from '../../../../src/modules/exercise/grading';

test.each([
  ['water', true],
  ['abcDryChemical', true],
  ['carbonDioxide', false],
  ['removedAgent', false],
])('%s on a cardboard box is graded %s', (agentId, isCorrect) => {
  expect(gradeAnswers({ cardboardBox: agentId })).toMatchObject([{ agentId, isCorrect }]);
});

test('an unknown question id is omitted', () => {
  expect(gradeAnswers({ removedQuestion: 'water', wok: 'water' })).toMatchObject([{ question: { id: 'wok' } }]);
});

test('the summary counts the answers of each class that was asked, in catalog order', () => {
  const answers = gradeAnswers({ wok: 'water', deepFryer: 'wetChemical', officeBin: 'water' });
  expect(summarizeByClass(answers)).toEqual([
    { classCode: 'A', correctCount: 1, answerCount: 1 },
    { classCode: 'K', correctCount: 1, answerCount: 2 },
  ]);
});
