import { screen } from '@testing-library/react-native';
import { getFireClass, getModel } from '../../src/modules/catalog/catalog';
import { pressControl, renderApp } from '../support/renderApp';

/** Opens `tabName` in English first, so that the change has to reach a screen that is already mounted. */
async function switchToSpanishFrom(tabName) {
  await renderApp();
  await pressControl(tabName, 'tab');
  await pressControl('Settings');
  await pressControl('Español', 'radio');
  await pressControl('Atrás');
}

describe('acceptance check 3', () => {
  test('Learn is in Spanish without a restart', async () => {
    await switchToSpanishFrom('Learn');

    expect(screen.getByRole('tab', { name: 'Aprender' })).toBeSelected();
    expect(screen.getByText('Clases de fuego')).toBeOnTheScreen();
    expect(screen.getByText(getFireClass('A').name.es)).toBeOnTheScreen();
    expect(screen.queryByText(getFireClass('A').name.en)).toBeNull();
  });

  test('the Viewer is in Spanish without a restart', async () => {
    await switchToSpanishFrom('Equipment');

    await pressControl(getModel('carbonDioxide10lb').name.es);

    expect(screen.getByText('Despiece')).toBeOnTheScreen();
    expect(screen.getByText('Pasos PASS')).toBeOnTheScreen();
  });

  test('Practice is in Spanish without a restart', async () => {
    await switchToSpanishFrom('Practice');

    expect(screen.getByRole('tab', { name: 'Práctica' })).toBeSelected();
    expect(screen.getAllByText(/^(Guiada|Libre|Evaluación)$/)).toHaveLength(3);
  });
});
