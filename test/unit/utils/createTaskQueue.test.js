import { createTaskQueue } from '../../../src/utils/createTaskQueue';

test('a task starts only after the task before it has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await Promise.resolve();
    await Promise.resolve();
    events.push('first ended');
  });
  await enqueueTask(() => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

test('a rejected task rejects for its caller and does not stop the next task', async () => {
  const enqueueTask = createTaskQueue();

  const firstResult = enqueueTask(() => Promise.reject(new Error('Disk full')));
  const secondResult = enqueueTask(() => 'saved');

  await expect(firstResult).rejects.toThrow('Disk full');
  await expect(secondResult).resolves.toBe('saved');
});
