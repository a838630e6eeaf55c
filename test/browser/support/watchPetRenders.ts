// Detects renders of the pet. React replaces a DOM node's props object whenever
// it renders that node.

import { expect } from 'vitest';

function getPetProps(page) {
  return page.getByTestId('pet').evaluateHandle(pet =>
    [pet, ...pet.querySelectorAll('*')].flatMap(node =>
      Object.keys(node)
        .filter(key => key.startsWith('__reactProps'))
        .map(key => node[key])
    )
  );
}

/** Returns a function that lists the testID of each node rendered since now. */
export async function watchPetRenders(page) {
  const initialProps = await getPetProps(page);
  expect(await initialProps.evaluate(props => props.length)).toBeGreaterThan(0);
  return async () =>
    initialProps.evaluate(
      (before, after) =>
        before
          .filter((props, index) => props !== after[index])
          .map(props => props['data-testid'] ?? 'rig'),
      await getPetProps(page)
    );
}
