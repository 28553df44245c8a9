// Jest and the browser run worklets as ordinary functions, so they hide calls that crash on a phone's UI thread.
// The worklets Babel plugin records each worklet's code and captured values, and this module checks those.

function isWorklet(value) {
  return value.__workletHash !== undefined;
}

function isLibraryWorklet(worklet) {
  return worklet.__initData?.location?.includes('node_modules') ?? false;
}

function findCaptureProblems({ path, value, code, visited }) {
  if (value === undefined) {
    return code.includes(`${path}(`) ? [`"${path}" is undefined when captured; define it before its caller`] : [];
  }
  if (typeof value === 'function') {
    if (isWorklet(value)) {
      return findWorkletProblems(value, visited);
    }
    // scheduleOnRN is a worklet on a phone, and a plain function only in the build that Jest loads.
    if (path === 'scheduleOnRN') {
      return [];
    }
    const isCalled = code.includes(`${path}(`) || code.includes(`(${path})`);
    const isScheduled = code.includes(`scheduleOnRN(${path}`);
    return isCalled && !isScheduled ? [`"${path}" runs on the UI thread but is not a worklet`] : [];
  }
  if (value?.constructor === Object && !value._isReanimatedSharedValue && !visited.has(value)) {
    visited.add(value);
    return Object.entries(value).flatMap(([key, member]) =>
      findCaptureProblems({ path: `${path}.${key}`, value: member, code, visited }),
    );
  }
  return [];
}

/** Returns one message per function that `worklet` calls, at any depth, and that cannot run on the UI thread. */
export function findWorkletProblems(worklet, visited = new Set()) {
  if (!isWorklet(worklet)) {
    return [`"${worklet.name || worklet}" runs on the UI thread but is not a worklet`];
  }
  if (visited.has(worklet) || isLibraryWorklet(worklet)) {
    return [];
  }
  visited.add(worklet);
  const { code, location } = worklet.__initData;
  return Object.entries(worklet.__closure)
    .flatMap(([path, value]) => findCaptureProblems({ path, value, code, visited }))
    .map((problem) => `${problem} (in ${location})`);
}
