import { createI18n } from '../../src/modules/localization/createI18n';
import { createStoredValues } from './storedValues';

const TOUCH_MOVE_INTERVAL_MS = 16;

function seedLocalStorage(storedValues) {
  if (sessionStorage.getItem('isSeeded') === null) {
    sessionStorage.setItem('isSeeded', 'true');
    Object.entries(storedValues).forEach(([key, value]) => localStorage.setItem(key, value));
  }
}

/** Returns the driver of the preview in `page`. `session` is the page's DevTools protocol session. */
export function createPreviewApp({ page, session, language }) {
  /** `type` is 'touchStart', 'touchMove' or 'touchEnd', and each of `touchPoints` is `{ id, x, y }`. */
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: typeof name === 'string' });

  return {
    page,
    session,
    language,
    t: createI18n(language).t,
    localize: (localizedText) => localizedText[language],
    getControl,
    dispatchTouch,

    /** Opens the app with `settings` and `attempts` stored. A reload keeps what the app has stored since. */
    async open({ settings, attempts, isFreshInstall = false } = {}) {
      if (!isFreshInstall) {
        await page.addInitScript(
          seedLocalStorage,
          createStoredValues({ settings: { language, ...settings }, attempts }),
        );
      }
      await page.goto('/');
    },

    tapControl: (name, role) => getControl(name, role).tap(),

    async getCenter(locator) {
      const { x, y, width, height } = await locator.boundingBox();
      return { x: x + width / 2, y: y + height / 2 };
    },

    /** Moves one finger per `{ from, to }` path, all at once, in `stepCount` steps. */
    async dragFingers(paths, stepCount = 12) {
      const getTouchPoints = (progress) =>
        paths.map(({ from, to }, id) => ({
          id,
          x: from.x + (to.x - from.x) * progress,
          y: from.y + (to.y - from.y) * progress,
        }));
      await dispatchTouch('touchStart', getTouchPoints(0));
      for (let step = 1; step <= stepCount; step++) {
        await dispatchTouch('touchMove', getTouchPoints(step / stepCount));
        await page.waitForTimeout(TOUCH_MOVE_INTERVAL_MS);
      }
      await dispatchTouch('touchEnd', []);
    },
  };
}
