import { urlOf } from '../../dev/addresses';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const describe = (collection, scope, fields) =>
  `${scope} ${collection}: ${fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')}`;

const declared = new Set([
  ...indexes.map((index) => describe(index.collectionGroup, index.queryScope, index.fields)),
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map((mode) => describe(collectionGroup, mode.queryScope, [{ ...mode, fieldPath }])),
  ),
]);

/** The indexes that a project's queries have needed and firestore.indexes.json lacks. The emulator enforces none. */
export async function indexUsage(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${urlOf('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`The index report answered ${response.status}`);
  const used = ((await response.json()).reports ?? []).map(({ index }) =>
    describe(
      index.name.split('/').at(-3),
      index.queryScope,
      index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    ),
  );
  return { used, missing: used.filter((index) => !declared.has(index)) };
}
