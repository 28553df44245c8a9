import notices from '../../assets/licenses/notices.json';
import { dependencies } from '../../package.json';

test('every runtime dependency has a license notice', () => {
  const creditedNames = notices.libraries.map(({ name }) => name);

  // `npm run render:assets -- licenses` regenerates the notices.
  expect(Object.keys(dependencies).filter((name) => !creditedNames.includes(name))).toEqual([]);
});
