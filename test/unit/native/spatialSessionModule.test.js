// The Swift and Kotlin sources are not compiled by the tests. These tests parse them, and compare the names that
// cross the bridge with those in the JavaScript adapter.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { findFiles, readProjectFile, runAutolinking } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

const MODULE_DIRECTORY = 'native/spatial-session';
// ARCore has no hand tracking, so the Kotlin view declares neither name.
const HAND_NAMES = ['isHandTrackingEnabled', 'onHandChange'];

function parseFiles(language, directory, pattern) {
  return findFiles(directory, pattern).map((filePath) => parse(language, readProjectFile(filePath)).root());
}

function findNodes(roots, rule) {
  return roots.flatMap((root) => root.findAll({ rule }));
}

function getStringValues(roots) {
  return findNodes(roots, { regex: '^["\'][\\w.]+["\']$' }).map((node) => node.text().slice(1, -1));
}

/** Returns the sorted, distinct string arguments of every call to `functionName`. */
function getCallArguments(roots, functionName) {
  const argumentLists = findNodes(roots, {
    kind: 'value_arguments',
    inside: { kind: 'call_suffix', follows: { regex: `^${functionName}$` } },
  });
  return [...new Set(getStringValues(argumentLists))].sort();
}

function getDispatcherNames(roots) {
  return findNodes(roots, { kind: 'property_declaration', regex: 'EventDispatcher' })
    .map((node) => node.find({ rule: { kind: 'simple_identifier' } }).text())
    .sort();
}

/** The parser shows a missing token as an empty leaf, and anything else that it cannot read as an ERROR node. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`${node.kind()} on line ${node.range().start.line + 1}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

const adapterRoots = parseFiles('Tsx', 'src/services/spatial', /\.js$/);

function getAdapterMatches(pattern) {
  return findNodes(adapterRoots, { pattern }).map((node) => node.getMatch('NAME').text());
}

const [adapterModuleName] = getAdapterMatches('const MODULE_NAME = $NAME').map((literal) => literal.slice(1, -1));
const adapterFunctionNames = [
  ...getAdapterMatches('nativeModule.$NAME($$$)'),
  ...getAdapterMatches('nativeViewRef.current.$NAME($$$)'),
].sort();
const adapterPayloadKeys = [...getAdapterMatches('event.$NAME'), ...getAdapterMatches('nativeEvent.$NAME')];
const adapterAttributeNames = findNodes(adapterRoots, {
  kind: 'jsx_attribute',
  inside: { regex: '^<AnimatedTrackingView' },
})
  .map((node) => node.child(0).text())
  .filter((name) => name !== 'ref' && name !== 'style')
  .sort();

const swiftRoots = parseFiles('swift', `${MODULE_DIRECTORY}/ios`, /\.swift$/);
const kotlinRoots = parseFiles('kotlin', `${MODULE_DIRECTORY}/android/src`, /\.kt$/);

describe.each([
  { language: 'swift', roots: swiftRoots, unsupportedNames: [] },
  { language: 'kotlin', roots: kotlinRoots, unsupportedNames: [...HAND_NAMES, 'joints'] },
])('the $language module', ({ roots, unsupportedNames }) => {
  const isSupported = (name) => !unsupportedNames.includes(name);
  const expectedEventNames = adapterAttributeNames.filter((name) => isSupported(name) && name.startsWith('on'));
  const expectedPropNames = adapterAttributeNames.filter((name) => isSupported(name) && !name.startsWith('on'));

  test('has no syntax error', () => {
    expect(roots.flatMap(findSyntaxErrors)).toEqual([]);
  });

  test('has the name that the adapter requires', () => {
    expect(getCallArguments(roots, 'Name')).toEqual([adapterModuleName]);
  });

  test('declares the props that the adapter sets', () => {
    expect(getCallArguments(roots, 'Prop')).toEqual(expectedPropNames);
  });

  test('declares the events that the adapter handles', () => {
    expect(getCallArguments(roots, 'Events')).toEqual(expectedEventNames);
  });

  test('has a dispatcher named after each event', () => {
    expect(getDispatcherNames(roots)).toEqual(expectedEventNames);
  });

  test('declares the functions that the adapter calls', () => {
    expect(getCallArguments(roots, 'AsyncFunction')).toEqual(adapterFunctionNames);
  });

  test('has each payload key that the adapter reads', () => {
    expect(getStringValues(roots)).toEqual(expect.arrayContaining(adapterPayloadKeys.filter(isSupported)));
  });

  test('has each name that the adapter passes on unchanged', () => {
    const expectedNames = ['isWorldTrackingSupported', 'isHandTrackingSupported', 'id', 'boundary'];
    expect(getStringValues(roots)).toEqual(expect.arrayContaining([...expectedNames, 'tracking', 'limited', 'lost']));
  });
});

test('the Swift module has each hand joint and its fields', () => {
  const jointNames = ['thumbTip', 'indexTip', 'wrist', 'indexKnuckle', 'middleKnuckle', 'littleKnuckle'];
  expect(getStringValues(swiftRoots)).toEqual(expect.arrayContaining([...jointNames, 'x', 'y', 'confidence']));
});

// Every ARSessionDelegate method is optional, so a misspelled one compiles and is never called.
test('the Swift view spells its ARSessionDelegate methods as ARKit does', () => {
  const signatures = findNodes(swiftRoots, { kind: 'function_declaration', regex: '^func session' }).map(
    (node) => node.text().split(' {')[0],
  );
  expect(signatures).toEqual([
    'func session(_ session: ARSession, didUpdate frame: ARFrame)',
    'func sessionWasInterrupted(_ session: ARSession)',
    'func sessionShouldAttemptRelocalization(_ session: ARSession) -> Bool',
    'func session(_ session: ARSession, didFailWithError error: Error)',
  ]);
});

describe('autolinking', () => {
  function resolveModule(platform) {
    return runAutolinking('resolve', platform).modules.find((module) => module.packageName === 'spatial-session');
  }

  test('registers a class that the Swift sources declare', () => {
    const [{ class: className }] = resolveModule('apple').modules;
    const source = readProjectFile(`${MODULE_DIRECTORY}/ios/${className}.swift`);
    expect(source).toContain(`public class ${className}: Module`);
  });

  test('registers a class that the Kotlin sources declare', () => {
    const [{ classifier }] = resolveModule('android').projects[0].modules;
    const source = readProjectFile(`${MODULE_DIRECTORY}/android/src/main/java/${classifier.replaceAll('.', '/')}.kt`);
    const [, packageName, className] = source.match(/^package (\S+)$.*^class (\w+) : Module\(\)/ms);
    expect(`${packageName}.${className}`).toBe(classifier);
  });
});
