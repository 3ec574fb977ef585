import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeApi } from '.';
import * as sdk from '../../../src/http/generated/sdk.gen';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const GENERATED_IMPORT =
  /import \{([^}]*)\} from '[./]*\/(?:http\/)?generated'/g;

function listCalledOperations(): string[] {
  const importedNames = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(file => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(
        GENERATED_IMPORT,
      ),
    ])
    .flatMap(([, names]) => names.split(/[\s,]+/));
  return [...new Set(importedNames)].filter(name => name in sdk);
}

it('has a route for each operation that the app calls', () => {
  const calledOperations = listCalledOperations();
  const { routes } = createFakeApi();

  expect(calledOperations).toContain('listOrders');
  expect(calledOperations.filter(name => !(name in routes))).toEqual([]);
});
