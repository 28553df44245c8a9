import { Image } from 'expo-image';
import { images } from '../../../src/services/images';

test('loadImages resolves to the references in the order of the sources', async () => {
  jest.spyOn(Image, 'loadAsync').mockImplementation(async (source) => ({ source }));
  await expect(images.loadImages([1, 2])).resolves.toEqual([{ source: 1 }, { source: 2 }]);
});

test('loadImages releases the loaded references when another source fails', async () => {
  const reference = { release: jest.fn() };
  jest.spyOn(Image, 'loadAsync').mockResolvedValueOnce(reference).mockRejectedValueOnce(new Error('Out of memory'));
  await expect(images.loadImages([1, 2])).rejects.toThrow('Out of memory');
  expect(reference.release).toHaveBeenCalledTimes(1);
});
