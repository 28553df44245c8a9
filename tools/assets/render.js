// Usage: npm run render:assets -- [groupName] [group arguments]. With no groupName, every group is rendered.

// In dependency order: stills are composed from rooms and effects.
const GROUP_NAMES = ['interface', 'identity', 'extinguishers', 'effects', 'rooms', 'stills', 'licenses', 'fakeRoom'];

const [groupName, ...groupArguments] = process.argv.slice(2);
if (groupName !== undefined && !GROUP_NAMES.includes(groupName)) {
  throw new Error(`Unknown groupName "${groupName}"; expected one of ${GROUP_NAMES.join(', ')}`);
}

for (const name of groupName === undefined ? GROUP_NAMES : [groupName]) {
  const { renderGroup } = await import(`./${name}/index.js`);
  await renderGroup(groupArguments);
}
